import { getText } from '../../i18n/getText';
import type { PrivateValue } from '../../types/detection';

export function describeValueType({ type, subtype }: Omit<PrivateValue, 'value'>): string {
  if (!subtype) return getText(`valueTypes.${type}`, { count: 1 });
  const words = subtype
    .replaceAll('_', ' ')
    .replace(/\b(?:ein|vin|npi|dea|iban|qr|id|ip|pin|ptin|caf)\b/g, (word) => word.toUpperCase());
  return words[0].toUpperCase() + words.slice(1);
}

/** A region has no value, so it goes by what it is: "Signature", "Covered area". */
export function describeValue(privateValue: PrivateValue): string {
  if (privateValue.value) return privateValue.value.replace(/\s+/g, ' ');
  return privateValue.subtype ? describeValueType(privateValue) : getText('review.area');
}
