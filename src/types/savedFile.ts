import type { AnalyzedPage } from './document';
import type { Segment, TokenEntry } from './protectedText';
import type { SpecialistChoice } from './specialist';

export type SavedFileSummary = {
  id: string;
  title: string;
  savedAt: string;
  pageCount: number;
  specialist: SpecialistChoice;
};

/** `summary` is `null` for a file that is damaged or whose key is lost. */
export type SavedFileEntry = { id: string; summary: SavedFileSummary | null };

/** A saved file is never changed. */
export type SavedFile = {
  summary: SavedFileSummary;
  pages: AnalyzedPage[];
  /** The protected text of each page. */
  sections: Segment[][];
  tokenEntries: TokenEntry[];
};

export type SavedPdfKind = 'original' | 'redacted';
