import type { StoreApi } from 'zustand';
import type { Engine } from '../../engine/engine';
import type { BatchRepository } from '../../services/storage/batchRepository';
import type { DetectionEdit } from '../../types/detection';
import type { Batch, Document, Page } from '../../types/document';
import type { PageImage } from '../../types/page';
import type { EntitlementState } from '../entitlementStore';
import type { NoticeListener } from '../notices';
import type { SpecialistState } from '../specialistStore';
import type { ValueListState } from '../valueListStore';

/** `title` is that of the current file. `progress` is from 0 to 1, over all files. */
export type ImportProgress = { title: string; progress: number };

export type EditHistory = { undoStack: DetectionEdit[]; redoStack: DetectionEdit[] };

export type BatchData = {
  batch: Batch | null;
  /** A batch is stored, but it is damaged or its key is lost. */
  isUnreadable: boolean;
  importProgress: ImportProgress | null;
  /** The one document that is being read. The others with status `redacting` are queued. */
  redactionProgress: { documentId: string; doneCount: number } | null;
  historyByDocumentId: Record<string, EditHistory | undefined>;
  hasConfirmedReceiptExport: boolean;
};

export type BatchDependencies = {
  engine: Engine;
  repository: BatchRepository;
  entitlementStore: StoreApi<EntitlementState>;
  specialistStore: StoreApi<SpecialistState>;
  valueListStore: StoreApi<ValueListState>;
  createId(): string;
  onNotice: NoticeListener;
};

/** What each group of batch actions works with. */
export type BatchContext = BatchDependencies & {
  getState(): BatchData;
  setState(changes: Partial<BatchData>): void;
  getDocuments(): Document[];
  /** Throws when the batch has no such document. */
  getDocument(documentId: string): Document;
  setDocuments(documents: Document[]): void;
  updateDocument(documentId: string, update: (document: Document) => Partial<Document>): void;
  storePage(image: PageImage): Promise<Page>;
};
