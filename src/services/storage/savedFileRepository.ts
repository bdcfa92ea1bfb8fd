import { requireAnalyzedPages } from '../../engine/redaction/coverage';
import type { SavedFile, SavedFileEntry, SavedPdfKind } from '../../types/savedFile';
import { getPageFilePath, loadStoredPages, type StoredPage, toStoredPage } from './pageFiles';
import type { Vault } from './vault';
import { KeystoreLockedError } from './vaultKey';

const FILES_DIRECTORY = 'files';
/** Holds directories that are being written or deleted. Nothing in it counts as saved. */
const INCOMPLETE_DIRECTORY = 'incomplete';

function getSavedFileDirectory(id: string): string {
  return `${FILES_DIRECTORY}/${id}`;
}

export class SavedFileRepository {
  constructor(private readonly vault: Vault) {}

  /** Decrypts only each file's summary. */
  async listFiles(): Promise<SavedFileEntry[]> {
    const entries: SavedFileEntry[] = [];
    for (const id of await this.vault.listDirectory(FILES_DIRECTORY)) {
      try {
        const path = `${getSavedFileDirectory(id)}/summary`;
        entries.push({ id, summary: await this.vault.readRecord(path) });
      } catch (error) {
        if (error instanceof KeystoreLockedError) throw error;
        entries.push({ id, summary: null });
      }
    }
    return entries;
  }

  /** One directory move commits the file, so it is whole or absent after any failure. */
  async saveFile(
    file: SavedFile,
    pageImageDirectory: string,
    buildPdf: (kind: SavedPdfKind) => Promise<Uint8Array>,
  ): Promise<void> {
    const { vault } = this;
    const directory = `${INCOMPLETE_DIRECTORY}/${file.summary.id}`;
    try {
      for (const { id, analysis } of file.pages) {
        const image = await vault.readFile(getPageFilePath(pageImageDirectory, id, 'image'));
        await vault.writeFile(getPageFilePath(directory, id, 'image'), image);
        await vault.writeRecord(getPageFilePath(directory, id, 'analysis'), analysis);
      }
      await vault.writeFile(`${directory}/original`, await buildPdf('original'));
      await vault.writeFile(`${directory}/redacted`, await buildPdf('redacted'));
      await vault.writeRecord(`${directory}/pages`, file.pages.map(toStoredPage));
      await vault.writeRecord(`${directory}/protected-text`, file.sections);
      await vault.writeRecord(`${directory}/token-map`, file.tokenEntries);
      await vault.writeRecord(`${directory}/summary`, file.summary);
      await vault.moveDirectory(directory, FILES_DIRECTORY);
    } catch (error) {
      await vault.deletePath(directory);
      throw error;
    }
  }

  async loadFile(id: string): Promise<SavedFile> {
    const { vault } = this;
    const directory = getSavedFileDirectory(id);
    const storedPages = await vault.readRecord<StoredPage[]>(`${directory}/pages`);
    return {
      summary: await vault.readRecord(`${directory}/summary`),
      pages: requireAnalyzedPages(await loadStoredPages(vault, directory, storedPages)),
      sections: await vault.readRecord(`${directory}/protected-text`),
      tokenEntries: await vault.readRecord(`${directory}/token-map`),
    };
  }

  readPdf(id: string, kind: SavedPdfKind): Promise<Uint8Array> {
    return this.vault.readFile(`${getSavedFileDirectory(id)}/${kind}`);
  }

  readImage(id: string, pageId: string): Promise<Uint8Array> {
    return this.vault.readFile(getPageFilePath(getSavedFileDirectory(id), pageId, 'image'));
  }

  async deleteFile(id: string): Promise<void> {
    await this.vault.moveDirectory(getSavedFileDirectory(id), INCOMPLETE_DIRECTORY);
    await this.vault.deletePath(`${INCOMPLETE_DIRECTORY}/${id}`);
  }

  deleteAllFiles(): Promise<void> {
    return this.vault.deletePath(FILES_DIRECTORY);
  }

  deleteIncompleteFiles(): Promise<void> {
    return this.vault.deletePath(INCOMPLETE_DIRECTORY);
  }
}
