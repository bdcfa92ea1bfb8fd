import { createStore, type StoreApi } from 'zustand';
import { convertToJpeg } from '../../engine/imaging/jpegRendering';
import { KeystoreLockedError } from '../../services/storage/vaultKey';
import type { Batch, BatchMode, Document } from '../../types/document';
import type { BatchContext, BatchData, BatchDependencies } from './batchContext';
import { createEditActions, type EditActions } from './editActions';
import { createImportActions, type ImportActions } from './importActions';
import { createOutputActions, type OutputActions } from './outputActions';
import { createRedactionActions, type RedactionActions } from './redactionActions';
import { createReviewActions, type ReviewActions } from './reviewActions';

const THUMBNAIL_MAX_SIDE = 240;
const NO_DOCUMENTS: Document[] = [];

const INITIAL_DATA: BatchData = {
  batch: null,
  isUnreadable: false,
  importProgress: null,
  redactionProgress: null,
  historyByDocumentId: {},
  hasConfirmedReceiptExport: false,
};

export type BatchState = BatchData &
  EditActions &
  ImportActions &
  RedactionActions &
  ReviewActions &
  OutputActions &
  Pick<BatchContext, 'getDocument'> & {
    initialize(): Promise<void>;
    /** Discards the current batch, if there is one. */
    startBatch(mode: BatchMode): Promise<void>;
    discardBatch(): Promise<void>;
    confirmReceiptExport(): void;
  };

export function selectDocuments(state: BatchData): Document[] {
  return state.batch?.documents ?? NO_DOCUMENTS;
}

export function selectDocument(state: BatchData, documentId: string): Document | undefined {
  return selectDocuments(state).find((document) => document.id === documentId);
}

function createContext(dependencies: BatchDependencies, store: StoreApi<BatchState>): BatchContext {
  const { engine, repository, createId, onNotice } = dependencies;
  const getDocuments = (): Document[] => selectDocuments(store.getState());

  function setDocuments(documents: Document[]): void {
    const current = store.getState().batch;
    if (!current) return;
    const batch = { ...current, documents };
    store.setState({ batch });
    repository.saveBatch(batch).catch(() => onNotice({ kind: 'batchNotSaved' }));
  }

  return {
    ...dependencies,
    getState: store.getState,
    setState: store.setState,
    getDocuments,
    setDocuments,
    getDocument(documentId) {
      const document = selectDocument(store.getState(), documentId);
      if (!document) throw new Error(`The batch has no document with id "${documentId}"`);
      return document;
    },
    updateDocument: (documentId, update) =>
      setDocuments(
        getDocuments().map((document) =>
          document.id === documentId ? { ...document, ...update(document) } : document,
        ),
      ),
    storePage: async (image) =>
      repository.writePage(
        createId(),
        image,
        convertToJpeg(engine.skia, image.bytes, THUMBNAIL_MAX_SIDE),
      ),
  };
}

function resetInterruptedRedactions(batch: Batch): Batch {
  const documents = batch.documents.map((document): Document =>
    document.status === 'redacting' ? { ...document, status: 'new' } : document,
  );
  return { ...batch, documents };
}

export function createBatchStore(dependencies: BatchDependencies): StoreApi<BatchState> {
  const { repository, createId } = dependencies;
  return createStore<BatchState>()((set, get, store) => {
    const context = createContext(dependencies, store);
    const redactionActions = createRedactionActions(context);
    return {
      ...INITIAL_DATA,
      ...redactionActions,
      ...createEditActions(context, redactionActions.cancelRedaction),
      ...createImportActions(context),
      ...createReviewActions(context),
      ...createOutputActions(context),
      getDocument: context.getDocument,
      async initialize() {
        try {
          const batch = await repository.loadBatch();
          set({ batch: batch && resetInterruptedRedactions(batch), isUnreadable: false });
        } catch (error) {
          if (error instanceof KeystoreLockedError) throw error;
          return set({ isUnreadable: true });
        }
        const usedIds = context
          .getDocuments()
          .flatMap(({ id, pages }) => [id, ...pages.map((page) => page.id)]);
        await repository.deleteFiles((id) => !usedIds.includes(id));
      },
      async startBatch(mode) {
        await get().discardBatch();
        set({
          batch: { id: createId(), createdAt: new Date().toISOString(), mode, documents: [] },
        });
      },
      async discardBatch() {
        get().cancelImport();
        get().cancelRedaction(context.getDocuments().map((document) => document.id));
        set(INITIAL_DATA);
        await repository.deleteBatch();
      },
      confirmReceiptExport: () => set({ hasConfirmedReceiptExport: true }),
    };
  });
}
