import type { RecognizedTaxForm } from '../../../types/taxForm';
import type { ValueKind } from '../candidate';
import identityFields from './identityFields.json';
import personalForms from './personalForms.json';
import proForms from './proForms.json';

export const FIELD_KINDS = {
  name: { type: 'name' },
  party: { type: 'name', subtype: 'organization' },
  address: { type: 'address' },
  ssn: { type: 'ssn' },
  taxId: { type: 'other', subtype: 'tax_id' },
  account: { type: 'account' },
  birthDate: { type: 'date', subtype: 'birth_date' },
  phone: { type: 'phone' },
} satisfies Record<string, ValueKind>;

export type FieldDefinition = {
  kind: keyof typeof FIELD_KINDS;
  /** Where the value stands, seen from its label. */
  position: 'below' | 'beside' | 'above';
  labels: string[];
  /** The largest height, in line heights. */
  height?: number;
  /** The largest width, as a share of the width of the page's text. */
  width?: number;
  /** How far the label stands from the field's left edge, in line heights. */
  indent?: number;
  /** The first line is a name, and the rest is an address. */
  hasAddress?: boolean;
};

export type BoxDefinition = { number: string; name: string; label: string };

type FormRecord = {
  title: string;
  number: string;
  heading: string;
  /** What the form calls its boxes. A "Column" has many values, and the others have one. */
  unit: string;
  /** Each is "NUMBER NAME", followed by "=LABEL" where the printed label differs from the name. */
  boxes: string[];
  /** Fields that only this form has. They take precedence over the common ones. */
  fields?: FieldDefinition[];
};

export type FormDefinition = Omit<FormRecord, 'boxes' | 'fields'> & {
  plan: RecognizedTaxForm['plan'];
  boxes: BoxDefinition[];
  fields: FieldDefinition[];
};

export const COMMON_FIELDS = identityFields as FieldDefinition[];

function parseBox(entry: string): BoxDefinition {
  const separatorIndex = entry.indexOf(' ');
  const [name, label = name] = entry.slice(separatorIndex + 1).split('=');
  return { number: entry.slice(0, separatorIndex), name, label };
}

function parseForms(records: FormRecord[], plan: FormDefinition['plan']): FormDefinition[] {
  return records.map((record) => ({
    ...record,
    plan,
    boxes: record.boxes.map(parseBox),
    fields: [...(record.fields ?? []), ...COMMON_FIELDS],
  }));
}

export const TAX_FORMS = [
  ...parseForms(personalForms as FormRecord[], 'personal'),
  ...parseForms(proForms as FormRecord[], 'pro'),
];
