import type { PrivateValue } from '../../types/detection';
import type { TokenEntry } from '../../types/protectedText';
import { normalizeValue } from '../detection/valueMatcher';
import { findPlaceholders, getPlaceholderLabel } from './placeholderSyntax';

/** Numbers values in order of first appearance. Entries are only ever appended. */
export class TokenMap {
  private entriesByValue = new Map<string, TokenEntry>();
  private lastNumbersByLabel = new Map<string, number>();
  private takenPlaceholders = new Set<string>();

  clone(): TokenMap {
    const copy = new TokenMap();
    copy.entriesByValue = new Map(this.entriesByValue);
    copy.lastNumbersByLabel = new Map(this.lastNumbersByLabel);
    copy.takenPlaceholders = new Set(this.takenPlaceholders);
    return copy;
  }

  getEntries(): TokenEntry[] {
    return [...this.entriesByValue.values()];
  }

  /** Keeps the placeholders that occur literally in `text` from being given to a value. */
  reserveLiteralPlaceholders(text: string): void {
    for (const { placeholder } of findPlaceholders(text)) this.takenPlaceholders.add(placeholder);
  }

  assignPlaceholder(privateValue: PrivateValue): string {
    const normalizedValue = normalizeValue(privateValue) || privateValue.value;
    const existingEntry = this.entriesByValue.get(normalizedValue);
    if (existingEntry) return existingEntry.placeholder;

    const label = getPlaceholderLabel(privateValue);
    let number = (this.lastNumbersByLabel.get(label) ?? 0) + 1;
    while (this.takenPlaceholders.has(`[${label}_${number}]`)) number += 1;
    const placeholder = `[${label}_${number}]`;
    this.lastNumbersByLabel.set(label, number);
    this.entriesByValue.set(normalizedValue, { placeholder, value: privateValue.value });
    return placeholder;
  }
}
