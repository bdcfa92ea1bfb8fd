import { ImportError } from '../../engine/import/importer';
import type { PdfPageMethods, PdfRequest, PdfResponse } from './pdfMessages';

export type PdfPageEvents = {
  onLoad(postMessage: (message: string) => void): void;
  onMessage(message: string): void;
  /** The page failed to load, or its renderer process died. */
  onTerminate(): void;
};

/** Shows the PDF page in a hidden view, and returns the function that removes the view. */
export type PdfPageMounter = (events: PdfPageEvents) => () => void;

type PdfResult<Method extends keyof PdfPageMethods> = Awaited<ReturnType<PdfPageMethods[Method]>>;

type PendingCall = { resolve(result: unknown): void; reject(error: Error): void };

export const RESPONSE_TIMEOUT_MS = 90_000;

/** Calls the methods of one instance of the page. Once closed, it rejects every call. */
export class PdfPageConnection {
  private closeReason?: Error;
  private nextRequestId = 0;
  private postMessage?: (message: string) => void;
  private readonly unsentMessages: string[] = [];
  private readonly pendingCalls = new Map<number, PendingCall>();
  private readonly unmountPage: () => void;

  constructor(mountPage: PdfPageMounter) {
    this.unmountPage = mountPage({
      onLoad: (postMessage) => {
        this.postMessage = postMessage;
        this.flushMessages();
      },
      onMessage: (message) => this.handleResponse(JSON.parse(message)),
      onTerminate: () => this.close(new Error('The WebView of the PDF page terminated')),
    });
  }

  get isClosed(): boolean {
    return this.closeReason !== undefined;
  }

  async call<Method extends keyof PdfPageMethods>(
    method: Method,
    ...parameters: Parameters<PdfPageMethods[Method]>
  ): Promise<PdfResult<Method>> {
    if (this.closeReason) throw this.closeReason;
    const request: PdfRequest = { id: this.nextRequestId++, method, parameters };
    const timer = setTimeout(
      () => this.close(new Error(`${method} got no response within ${RESPONSE_TIMEOUT_MS} ms`)),
      RESPONSE_TIMEOUT_MS,
    );
    try {
      return await new Promise<PdfResult<Method>>((resolve, reject) => {
        this.pendingCalls.set(request.id, { resolve, reject });
        this.unsentMessages.push(JSON.stringify(request));
        this.flushMessages();
      });
    } finally {
      clearTimeout(timer);
      this.pendingCalls.delete(request.id);
    }
  }

  close(reason: Error): void {
    if (this.closeReason) return;
    this.closeReason = reason;
    this.unmountPage();
    for (const { reject } of this.pendingCalls.values()) reject(reason);
  }

  private flushMessages(): void {
    if (!this.postMessage) return;
    for (const message of this.unsentMessages.splice(0)) this.postMessage(message);
  }

  private handleResponse(response: PdfResponse): void {
    const call = this.pendingCalls.get(response.id);
    if (!('error' in response)) call?.resolve(response.result);
    else if (response.error.code) call?.reject(new ImportError(response.error.code));
    // After any other error, such as a WebAssembly trap, PDFium's memory cannot be trusted.
    else this.close(new Error(`The PDF page failed with ${response.error.name}`));
  }
}
