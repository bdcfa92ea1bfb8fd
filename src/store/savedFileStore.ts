import { createStore, type StoreApi } from 'zustand';
import type { Engine } from '../engine/engine';
import { burnInPage } from '../engine/export/burnIn';
import { BATCH_DIRECTORY } from '../services/storage/batchRepository';
import type { SavedFileRepository } from '../services/storage/savedFileRepository';
import type { SavedFile, SavedFileEntry, SavedPdfKind } from '../types/savedFile';
import type { BatchState } from './batch/batchStore';

export type SavedFileState = {
  /** Newest first. `null` until the list has loaded. */
  entries: SavedFileEntry[] | null;
  loadEntries(): Promise<void>;
  /** Saves an approved document of the batch, unless Files already has it as it is. */
  saveDocument(documentId: string, onPage?: () => void): Promise<void>;
  loadFile(id: string): Promise<SavedFile>;
  readPdf(id: string, kind: SavedPdfKind): Promise<Uint8Array>;
  renderPage(file: SavedFile, pageIndex: number, kind: SavedPdfKind): Promise<Uint8Array>;
  /** Copies the file into the batch, and resolves to the copy's document id. */
  reviseFile(file: SavedFile): Promise<string>;
  deleteFiles(ids: string[]): Promise<void>;
  /** Deletes every saved file and the batch in progress. */
  eraseAllFiles(): Promise<void>;
};

type Dependencies = {
  engine: Engine;
  repository: SavedFileRepository;
  batchStore: StoreApi<BatchState>;
  createId(): string;
};

function sortByNewest(entries: SavedFileEntry[]): SavedFileEntry[] {
  const getTime = ({ summary }: SavedFileEntry): number =>
    summary ? Date.parse(summary.savedAt) : 0;
  return entries.sort((first, second) => getTime(second) - getTime(first));
}

export function createSavedFileStore({
  engine,
  repository,
  batchStore,
  createId,
}: Dependencies): StoreApi<SavedFileState> {
  return createStore<SavedFileState>()((set, get) => ({
    entries: null,
    loadEntries: async () => set({ entries: sortByNewest(await repository.listFiles()) }),
    async saveDocument(documentId, onPage) {
      const batch = batchStore.getState();
      const { title, specialist, savedFileId } = batch.getDocument(documentId);
      if (savedFileId) return;
      const [content] = batch.protectApprovedDocuments([documentId]);
      const id = createId();
      const savedAt = new Date().toISOString();
      const summary = { id, title, savedAt, pageCount: content.pages.length, specialist };
      await repository.saveFile({ ...content, summary }, BATCH_DIRECTORY, (kind) =>
        kind === 'original'
          ? batch.buildOriginalPdf(documentId)
          : batch.buildRedactedPdf(content, onPage),
      );
      batch.linkSavedFile(documentId, content.pages, id);
      const { entries } = get();
      set({ entries: entries && [{ id, summary }, ...entries] });
    },
    loadFile: (id) => repository.loadFile(id),
    readPdf: (id, kind) => repository.readPdf(id, kind),
    async renderPage({ summary, pages, sections }, pageIndex, kind) {
      const image = await repository.readImage(summary.id, pages[pageIndex].id);
      return kind === 'original'
        ? image
        : burnInPage(engine, image, pages[pageIndex], sections[pageIndex]);
    },
    reviseFile: (file) =>
      batchStore
        .getState()
        .importSavedFile(file, (pageId) => repository.readImage(file.summary.id, pageId)),
    async deleteFiles(ids) {
      for (const id of ids) {
        batchStore.getState().unlinkSavedFile(id);
        await repository.deleteFile(id);
        set({ entries: get().entries?.filter((entry) => entry.id !== id) ?? null });
      }
    },
    async eraseAllFiles() {
      await batchStore.getState().discardBatch();
      await repository.deleteAllFiles();
      set({ entries: [] });
    },
  }));
}
