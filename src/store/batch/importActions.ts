import {
  assertBatchCapacity,
  countPages,
  createDocument,
  getAnalyzedPages,
  replacePages,
} from '../../engine/batch/batchRules';
import { ImportError, type SourceDocument } from '../../engine/import/importer';
import { MAX_BATCH_PAGES, MAX_FILE_BYTES } from '../../engine/limits';
import { yieldToEventLoop } from '../../engine/runtime/scheduling';
import type { PickedFile } from '../../services/pickers/pickers';
import type { AnalyzedPage, Document, Page } from '../../types/document';
import type { SavedFile } from '../../types/savedFile';
import type { BatchContext } from './batchContext';
import { applyBatchEdit, findUncoveredValues } from './batchDetections';

/** A prompt resolves to `null` when the user skips the file. */
export type ImportOptions = {
  defaultTitle: string;
  isSample?: boolean;
  /** Makes the files the pages of one new document, as scanning them would. */
  isOneDocument?: boolean;
  askPassword(fileName: string, isRetry: boolean): Promise<string | null>;
  askPageIndexes(fileName: string, pageCount: number, maxCount: number): Promise<number[] | null>;
};

export type ImportFailure = { fileName: string; error: unknown };

type FileImport = {
  file: PickedFile;
  fileName: string;
  /** The document that takes the file's pages. Without it, the file becomes a new document. */
  targetId: string | undefined;
  /** `progress` is from 0 to 1, within the file. */
  onProgress(title: string, progress: number): void;
};

export type ImportActions = {
  /** By default each file becomes one document. A failure affects only its own file. */
  importFiles(files: PickedFile[], options: ImportOptions): Promise<ImportFailure[]>;
  cancelImport(): void;
  /** Adds a copy of a saved file, ready for review and already counted. Resolves to its id. */
  importSavedFile(
    file: SavedFile,
    readImage: (pageId: string) => Promise<Uint8Array>,
  ): Promise<string>;
};

export function createImportActions(context: BatchContext): ImportActions {
  const { engine, repository, getDocuments, createId } = context;
  let abortController = new AbortController();

  function appendDocument(document: Document): void {
    assertBatchCapacity(getDocuments(), { documentCount: 1, pageCount: document.pages.length });
    context.setDocuments([...getDocuments(), document]);
  }

  async function openSource(
    bytes: Uint8Array,
    askPassword: (isRetry: boolean) => Promise<string | null>,
    password?: string,
  ): Promise<SourceDocument> {
    try {
      return await engine.importer.open(bytes, password);
    } catch (error) {
      if (!(error instanceof ImportError && error.code === 'password-required')) throw error;
      const nextPassword = await askPassword(password !== undefined);
      if (nextPassword === null) throw error;
      return openSource(bytes, askPassword, nextPassword);
    }
  }

  async function choosePageIndexes(
    fileName: string,
    pageCount: number,
    options: ImportOptions,
  ): Promise<number[]> {
    const maxCount = MAX_BATCH_PAGES - countPages(getDocuments());
    if (pageCount <= maxCount) return Array.from({ length: pageCount }, (_, index) => index);
    const pageIndexes = await options.askPageIndexes(fileName, pageCount, maxCount);
    if (!pageIndexes) throw new ImportError('page-limit');
    return pageIndexes;
  }

  /** Resolves to the id of the document that has the file's pages. */
  async function importFile(
    { file, fileName, targetId, onProgress }: FileImport,
    options: ImportOptions,
    signal: AbortSignal,
  ): Promise<string> {
    assertBatchCapacity(getDocuments(), { documentCount: targetId ? 0 : 1, pageCount: 1 });
    if (file.byteCount > MAX_FILE_BYTES) throw new ImportError('size-limit');
    const title = fileName.replace(/(?!^)\.(?:pdf|jpe?g|png|webp|hei[cf])$/i, '');
    onProgress(title, 0);
    const bytes = await file.readBytes();
    const source = await openSource(bytes, (isRetry) => options.askPassword(fileName, isRetry));
    const pages: Page[] = [];
    try {
      const pageIndexes = await choosePageIndexes(fileName, source.pageCount, options);
      for (const pageIndex of pageIndexes) {
        onProgress(title, pages.length / pageIndexes.length);
        await yieldToEventLoop(signal);
        pages.push(await context.storePage(await source.renderPage(pageIndex)));
      }
    } finally {
      await source.close();
    }

    if (targetId) {
      context.updateDocument(targetId, (target) =>
        replacePages(target, [...target.pages, ...pages]),
      );
      return targetId;
    }
    const document = { ...createDocument(createId(), title, pages), isSample: !!options.isSample };
    if (source.format === 'pdf' && pages.length === source.pageCount) {
      await repository.writeSource(document.id, bytes);
      document.sourcePageIds = pages.map((page) => page.id);
    }
    await yieldToEventLoop(signal);
    appendDocument(document);
    return document.id;
  }

  async function copySavedPage(
    savedPage: AnalyzedPage,
    bytes: Uint8Array,
    idPrefix: string,
  ): Promise<Page> {
    const { id: _id, analysis, detections: savedDetections, ...geometry } = savedPage;
    const storedPage = await context.storePage({ ...geometry, bytes, textLayer: [] });
    const detections = savedDetections.map((detection) => ({
      ...detection,
      pageId: storedPage.id,
      id: `${idPrefix}:${detection.id}`,
      originId: detection.originId && `${idPrefix}:${detection.originId}`,
    }));
    const page = { ...storedPage, analysis, detections };
    await repository.writeAnalysis(page);
    return page;
  }

  return {
    async importFiles(files, options) {
      abortController = new AbortController();
      const { signal } = abortController;
      const failures: ImportFailure[] = [];
      let targetId: string | undefined;
      for (const [index, file] of files.entries()) {
        const fileName = file.name ?? options.defaultTitle;
        const onProgress = (title: string, progress: number): void =>
          context.setState({
            importProgress: { title, progress: (index + progress) / files.length },
          });
        try {
          if (signal.aborted) continue;
          const id = await importFile({ file, fileName, targetId, onProgress }, options, signal);
          if (options.isOneDocument) targetId = id;
        } catch (error) {
          if (!signal.aborted) failures.push({ fileName, error });
        } finally {
          context.setState({ importProgress: null });
          file.release?.();
        }
      }
      return failures;
    },
    cancelImport: () => abortController.abort(),
    async importSavedFile({ summary, pages: savedPages }, readImage) {
      assertBatchCapacity(getDocuments(), { documentCount: 1, pageCount: savedPages.length });
      const id = createId();
      const pages: Page[] = [];
      for (const savedPage of savedPages) {
        await yieldToEventLoop();
        pages.push(await copySavedPage(savedPage, await readImage(savedPage.id), id));
      }
      const { title, specialist, savedAt } = summary;
      appendDocument({
        ...createDocument(id, title, pages),
        status: 'review',
        specialist,
        countedAt: savedAt,
      });
      applyBatchEdit(context, findUncoveredValues(context, getAnalyzedPages(getDocuments())), id);
      return id;
    },
  };
}
