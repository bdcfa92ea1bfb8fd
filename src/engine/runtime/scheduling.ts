export class CanceledError extends Error {
  constructor() {
    super('The operation was canceled through its AbortSignal');
  }
}

/** Lets the UI handle input between two blocking steps, and stops when `signal` is aborted. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new CanceledError();
}
