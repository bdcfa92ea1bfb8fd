import { batch, capture, crop, importing, pages, receipts } from './en/batch';
import { chat } from './en/chat';
import { common, errors, home, introduction, lock, tabs } from './en/common';
import { exporting, files } from './en/files';
import { plans } from './en/plans';
import { approval, review, search, valueTypes } from './en/review';
import { lists, privacy, settings, specialists } from './en/settings';

const ENGLISH = {
  approval,
  batch,
  capture,
  chat,
  common,
  crop,
  errors,
  exporting,
  files,
  home,
  importing,
  introduction,
  lists,
  lock,
  pages,
  plans,
  privacy,
  receipts,
  review,
  search,
  settings,
  specialists,
  tabs,
  valueTypes,
};

type PluralForms = { one: string; other: string };
type TextTable = { [key: string]: string | PluralForms | TextTable };
type KeyPaths<T> = {
  [Key in keyof T & string]: T[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<T[Key]>}`;
}[keyof T & string];

export type TextKey = KeyPaths<typeof ENGLISH>;

/** `parameters.count` selects the plural form. */
export function getText(key: TextKey, parameters: Record<string, string | number> = {}): string {
  const entry = key
    .split('.')
    .reduce<TextTable[string]>((table, name) => (table as TextTable)[name], ENGLISH) as
    string | PluralForms;
  const template =
    typeof entry === 'string' ? entry : entry[parameters.count === 1 ? 'one' : 'other'];
  return template.replace(/\{(\w+)\}/g, (_, name: string) => String(parameters[name]));
}
