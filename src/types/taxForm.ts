import type { TextSpan } from './page';

/** The span of a box's value, and the box's name, such as "Box 1, Wages". */
export type TaxFormBox = TextSpan & { name: string };

export type RecognizedTaxForm = {
  /** Such as "Form W-2". */
  title: string;
  /** The lowest paid plan whose outgoing text names this form's boxes. */
  plan: 'personal' | 'pro';
  boxes: TaxFormBox[];
};
