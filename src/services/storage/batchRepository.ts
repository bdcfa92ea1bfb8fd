import type { AnalyzedPage, Batch, Document, Page } from '../../types/document';
import type { PageImage } from '../../types/page';
import {
  getPageFilePath,
  loadStoredPages,
  type PageFileKind,
  type StoredPage,
  toStoredPage,
} from './pageFiles';
import { ReplaceableRecord } from './replaceableRecord';
import type { Vault } from './vault';

export const BATCH_DIRECTORY = 'batch/content';
const MANIFEST_DIRECTORY = 'batch/manifest';

type Manifest = Omit<Batch, 'documents'> & {
  documents: (Omit<Document, 'pages'> & { pages: StoredPage[] })[];
};

const getSourcePath = (documentId: string): string => `${BATCH_DIRECTORY}/${documentId}.source`;
const getPagePath = (pageId: string, kind: PageFileKind): string =>
  getPageFilePath(BATCH_DIRECTORY, pageId, kind);

/** Stores the one batch in progress. */
export class BatchRepository {
  private readonly manifest: ReplaceableRecord<Manifest>;

  constructor(private readonly vault: Vault) {
    this.manifest = new ReplaceableRecord(vault, MANIFEST_DIRECTORY);
  }

  async loadBatch(): Promise<Batch | null> {
    const manifest = await this.manifest.readData();
    if (!manifest) return null;
    const documents: Document[] = [];
    for (const document of manifest.documents) {
      const pages = await loadStoredPages(this.vault, BATCH_DIRECTORY, document.pages);
      documents.push({ ...document, pages });
    }
    return { ...manifest, documents };
  }

  saveBatch(batch: Batch): Promise<void> {
    const documents = batch.documents.map((document) => ({
      ...document,
      pages: document.pages.map(toStoredPage),
    }));
    return this.manifest.writeData({ ...batch, documents });
  }

  async deleteBatch(): Promise<void> {
    await this.manifest.deleteData();
    await this.vault.deletePath(BATCH_DIRECTORY);
  }

  /** Deletes the files of every page and document whose id `isUnused` accepts. */
  async deleteFiles(isUnused: (id: string) => boolean): Promise<void> {
    for (const name of await this.vault.listDirectory(BATCH_DIRECTORY)) {
      if (isUnused(name.split('.')[0])) await this.vault.deletePath(`${BATCH_DIRECTORY}/${name}`);
    }
  }

  async writePage(id: string, image: PageImage, thumbnail: Uint8Array): Promise<Page> {
    const { bytes, textLayer, ...geometry } = image;
    await this.vault.writeFile(getPagePath(id, 'image'), bytes);
    await this.vault.writeFile(getPagePath(id, 'thumbnail'), thumbnail);
    await this.vault.writeRecord(getPagePath(id, 'text-layer'), textLayer);
    return { ...geometry, id, analysis: null, detections: [] };
  }

  async readPage({
    id,
    width,
    height,
    widthPoints,
    heightPoints,
    inkedRows,
  }: Page): Promise<PageImage> {
    return {
      width,
      height,
      widthPoints,
      heightPoints,
      inkedRows,
      bytes: await this.readImage(id),
      textLayer: await this.vault.readRecord(getPagePath(id, 'text-layer')),
    };
  }

  readImage = (pageId: string): Promise<Uint8Array> =>
    this.vault.readFile(getPagePath(pageId, 'image'));

  writeAnalysis(page: AnalyzedPage): Promise<void> {
    return this.vault.writeRecord(getPagePath(page.id, 'analysis'), page.analysis);
  }

  writeSource(documentId: string, bytes: Uint8Array): Promise<void> {
    return this.vault.writeFile(getSourcePath(documentId), bytes);
  }

  readSource(documentId: string): Promise<Uint8Array> {
    return this.vault.readFile(getSourcePath(documentId));
  }
}
