import type { TokenEntry } from '../../types/protectedText';
import { findPlaceholders } from './placeholderSyntax';

export type RestoredPart = { text: string; isRestored: boolean };

/** Restores in one pass, so a value is never scanned. Unknown placeholders stay as they are. */
export function restoreParts(text: string, entries: TokenEntry[]): RestoredPart[] {
  const valuesByPlaceholder = new Map(entries.map((entry) => [entry.placeholder, entry.value]));
  const parts: RestoredPart[] = [];
  let offset = 0;
  for (const { charStart, charEnd, placeholder } of findPlaceholders(text)) {
    const value = valuesByPlaceholder.get(placeholder);
    if (value === undefined) continue;
    parts.push({ text: text.slice(offset, charStart), isRestored: false });
    parts.push({ text: value, isRestored: true });
    offset = charEnd;
  }
  parts.push({ text: text.slice(offset), isRestored: false });
  return parts.filter((part) => part.text);
}
