import type { Detection } from './detection';
import type { PageImage, PageText } from './page';
import type { SpecialistChoice } from './specialist';
import type { RecognizedTaxForm } from './taxForm';

export type PageGeometry = Omit<PageImage, 'bytes' | 'textLayer'>;

export type PageAnalysis = { pageText: PageText; taxForm: RecognizedTaxForm | null };

/** A page's pixels never change: rotating or cropping replaces it with a page of a new `id`. */
export type Page = PageGeometry & {
  id: string;
  analysis: PageAnalysis | null;
  detections: Detection[];
};

export type AnalyzedPage = Page & { analysis: PageAnalysis };

export type DocumentStatus = 'new' | 'redacting' | 'review' | 'approved' | 'failed' | 'canceled';

export type Document = {
  id: string;
  title: string;
  pages: Page[];
  status: DocumentStatus;
  specialist: SpecialistChoice;
  countedAt: string | null;
  /** The page ids of an imported PDF, which goes out as it came in while `pages` still match. */
  sourcePageIds: string[] | null;
  /** The saved file that holds the document as it is now. */
  savedFileId: string | null;
  /** The introduction's sample uses no allowance. */
  isSample: boolean;
};

export type BatchMode = 'document' | 'receipt';

export type Batch = { id: string; createdAt: string; mode: BatchMode; documents: Document[] };
