import type { Page, PageAnalysis } from '../../types/document';
import type { Vault } from './vault';

export type PageFileKind = 'image' | 'thumbnail' | 'text-layer' | 'analysis';

/** A page inside a manifest. Its analysis is large and never changes, so it has its own file. */
export type StoredPage = Omit<Page, 'analysis'> & { isAnalyzed: boolean };

export function getPageFilePath(directory: string, pageId: string, kind: PageFileKind): string {
  return `${directory}/${pageId}.${kind}`;
}

export function toStoredPage({ analysis, ...page }: Page): StoredPage {
  return { ...page, isAnalyzed: analysis !== null };
}

export async function loadStoredPages(
  vault: Vault,
  directory: string,
  storedPages: StoredPage[],
): Promise<Page[]> {
  const pages: Page[] = [];
  for (const { isAnalyzed, ...page } of storedPages) {
    const analysisPath = getPageFilePath(directory, page.id, 'analysis');
    const analysis = isAnalyzed ? await vault.readRecord<PageAnalysis>(analysisPath) : null;
    pages.push({ ...page, analysis });
  }
  return pages;
}
