import type { PrivateValue } from './detection';
import type { TextSpan } from './page';
import type { TaxFormBox } from './taxForm';

/** An occurrence of a private value in a text, covered or shown by the user's choice. */
export type Mark = PrivateValue & TextSpan & { redacted: boolean };

/** Clear text with its marks. It never leaves the device. Where marks overlap, covered wins. */
export type MarkedText = { text: string; marks: Mark[]; taxFormBoxes?: TaxFormBox[] };

/** A piece of outgoing text, with the span of the clear text that it stands for. */
export type Segment = TextSpan & { text: string; isPlaceholder: boolean };

export type TokenEntry = { placeholder: string; value: string };
