import characterSet from './characterSet.json';

const { characters: CHARACTERS, accents: ACCENTS } = characterSet;

export const BLANK_CLASS = 0;
export const SPACE_CLASS = CHARACTERS.indexOf(' ') + 1;
export const CLASS_COUNT = CHARACTERS.length + 1;

/** Replaces ligatures, full-width forms, curly quotes and dashes as the reader does. */
export function normalizeTypography(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐–—−]/g, '-');
}

/** Returns the classes of `text` without its accents, or `undefined` if one is missing. */
export function encodeText(text: string): number[] | undefined {
  const letters = normalizeTypography(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  const classes = [...letters].map((letter) => CHARACTERS.indexOf(letter) + 1);
  return classes.includes(BLANK_CLASS) ? undefined : classes;
}

export function decodeCharacter(characterClass: number, accentClass = 0): string {
  const character = CHARACTERS[characterClass - 1];
  if (accentClass === 0) return character;
  const accented = (character + ACCENTS[accentClass - 1]).normalize('NFC');
  return accented.length === 1 ? accented : character;
}
