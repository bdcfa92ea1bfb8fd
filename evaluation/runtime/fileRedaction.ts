import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Specialist } from '../../src/engine/detection/specialist';
import { buildRedactedPdf } from '../../src/engine/export/documentExports';
import { ImportError } from '../../src/engine/import/importer';
import { MAX_BATCH_PAGES } from '../../src/engine/limits';
import { protectDocuments } from '../../src/engine/placeholders/protectDocuments';
import { joinSections } from '../../src/engine/placeholders/protectText';
import { TokenMap } from '../../src/engine/placeholders/tokenMap';
import { analyzePage } from '../../src/engine/redaction/analyzePage';
import { getMarkedText } from '../../src/engine/redaction/coverage';
import { applyEdit } from '../../src/engine/redaction/detectionEdit';
import { getCoveredPageValues, propagateValues } from '../../src/engine/redaction/propagation';
import type { AnalyzedPage } from '../../src/types/document';
import type { NodeEngine } from './nodeEngine';

/** `pageImages` holds each page's encoded image by page id, as the app's vault does. */
export type AnalyzedFile = { pages: AnalyzedPage[]; pageImages: Record<string, Uint8Array> };

export type AnalysisOptions = { password?: string; specialist?: Specialist };

/** Takes `bytes` through the app's steps, as a batch of one document. */
export async function analyzeFile(
  engine: NodeEngine,
  bytes: Uint8Array,
  { password, specialist }: AnalysisOptions = {},
): Promise<AnalyzedFile> {
  const source = await engine.importer.open(bytes, password);
  const pages: AnalyzedPage[] = [];
  const pageImages: AnalyzedFile['pageImages'] = {};
  try {
    if (source.pageCount > MAX_BATCH_PAGES) throw new ImportError('page-limit');
    for (let pageIndex = 0; pageIndex < source.pageCount; pageIndex++) {
      const pageId = randomUUID();
      const image = await source.renderPage(pageIndex);
      pageImages[pageId] = image.bytes;
      pages.push(await analyzePage({ ...engine, specialist }, pageId, image));
    }
  } finally {
    await source.close();
  }
  const edit = propagateValues(pages, getCoveredPageValues(pages), randomUUID);
  return { pages: pages.map((page) => applyEdit(page, edit)), pageImages };
}

/** Returns the protected text and the redacted PDF. */
export async function exportFile(
  engine: NodeEngine,
  { pages, pageImages }: AnalyzedFile,
): Promise<{ text: string; pdf: Uint8Array }> {
  const [sections] = protectDocuments([pages.map((page) => getMarkedText(page))], new TokenMap());
  const pdf = await buildRedactedPdf(engine, pages, sections, async (id) => pageImages[id]);
  return { text: joinSections(sections), pdf };
}

/** Analyzes the app's sample, so that a later measurement does not include loading the models. */
export async function loadEngineModels(engine: NodeEngine): Promise<void> {
  await analyzeFile(engine, new Uint8Array(await readFile('assets/samples/sample-letter.pdf')));
}

export function getCpuSeconds(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1e6;
}
