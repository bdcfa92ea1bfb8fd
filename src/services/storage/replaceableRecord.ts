import type { Vault } from './vault';
import { KeystoreLockedError } from './vaultKey';

/**
 * A record that survives a kill while it is being replaced. Each write goes to a file with the
 * next revision number, and only then deletes the earlier ones.
 */
export class ReplaceableRecord<T> {
  private pendingOperation: Promise<void> = Promise.resolve();
  private operationCount = 0;

  constructor(
    private readonly vault: Vault,
    private readonly directory: string,
  ) {}

  /** Resolves to `null` when nothing was written, and rejects when no revision is readable. */
  async readData(): Promise<T | null> {
    const revisions = await this.listRevisions();
    for (const revision of revisions) {
      try {
        return await this.vault.readRecord<T>(`${this.directory}/${revision}`);
      } catch (error) {
        if (error instanceof KeystoreLockedError || revision === revisions.at(-1)) throw error;
      }
    }
    return null;
  }

  /** A write that is still waiting when another operation is queued is skipped. */
  writeData(data: T): Promise<void> {
    const operationNumber = this.operationCount + 1;
    return this.enqueueOperation(async () => {
      if (operationNumber !== this.operationCount) return;
      const revisions = await this.listRevisions();
      await this.vault.writeRecord(`${this.directory}/${(revisions[0] ?? 0) + 1}`, data);
      for (const revision of revisions)
        await this.vault.deletePath(`${this.directory}/${revision}`);
    });
  }

  deleteData(): Promise<void> {
    return this.enqueueOperation(() => this.vault.deletePath(this.directory));
  }

  /** Newest first. */
  private async listRevisions(): Promise<number[]> {
    const names = await this.vault.listDirectory(this.directory);
    return names.map(Number).sort((first, second) => second - first);
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.operationCount += 1;
    this.pendingOperation = this.pendingOperation.then(operation, operation);
    return this.pendingOperation;
  }
}
