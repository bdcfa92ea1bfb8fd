export type PageRangeResult =
  { pageIndexes: number[] } | { error: 'malformed' | 'outOfRange' | 'tooMany' };

/** Parses page numbers as people type them for a printer: "1-10", "3, 5, 8 to 12". */
export function parsePageRange(text: string, pageCount: number, maxCount: number): PageRangeResult {
  const parts = text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ ?(?:[-\u2010-\u2015\u2212]|to) ?/gi, '-')
    .split(/[,; ]+/)
    .filter(Boolean);
  if (parts.length === 0 || !parts.every((part) => /^\d+(?:-\d+)?$/.test(part))) {
    return { error: 'malformed' };
  }

  const pageIndexes = new Set<number>();
  for (const part of parts) {
    const [first, last = first] = part.split('-').map(Number);
    if (first > last) return { error: 'malformed' };
    if (first < 1 || last > pageCount) return { error: 'outOfRange' };
    for (let number = first; number <= last; number += 1) pageIndexes.add(number - 1);
    if (pageIndexes.size > maxCount) return { error: 'tooMany' };
  }
  return { pageIndexes: [...pageIndexes].sort((first, second) => first - second) };
}
