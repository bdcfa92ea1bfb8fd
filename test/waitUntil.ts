const TIMEOUT_MS = 20_000;

/** Calls `assertCondition` until it stops throwing. */
export async function waitUntil(assertCondition: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }
}
