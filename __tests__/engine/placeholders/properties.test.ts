import fc from 'fast-check';
import {
  createChatSession,
  resolveChatLeaks,
  updateDraft,
} from '../../../src/engine/chat/chatSession';
import { joinSegments, protectText } from '../../../src/engine/placeholders/protectText';
import { restoreParts } from '../../../src/engine/placeholders/restoreText';
import { TokenMap } from '../../../src/engine/placeholders/tokenMap';
import { DETECTION_TYPES } from '../../../src/types/detection';
import { parseMarkup } from '../../../test/textPages';

const PARAMETERS = { seed: 20270108, numRuns: 300 };
const NO_LISTS = { alwaysCover: [], neverCover: [] };
const VALUES = [
  ['name', 'Odette Marchbanks'],
  ['name', 'Zoë Ndlovu-Ávila'],
  ['ssn', '412-67-3908'],
  ['email', 'rufus_1@example.org'],
  ['address', '88 Quillfeather Lane\nTacoma'],
  ['account', '7730418826'],
];

const fillerArbitrary = fc.constantFrom(
  'owes',
  '$1,200.00',
  '[NAME_1]',
  'SSN_2',
  '$&',
  '😀',
  '[',
  ']',
  '\\',
);
const separatorArbitrary = fc.constantFrom(' ', '\n', '\t', ', ');
const valueArbitrary = fc.constantFrom(...VALUES);

function createPageArbitrary(valueMarkupArbitrary) {
  const pieceArbitrary = fc.tuple(
    fc.oneof(fillerArbitrary, valueMarkupArbitrary),
    separatorArbitrary,
  );
  return fc
    .array(pieceArbitrary, { minLength: 1, maxLength: 15 })
    .map((pieces) => parseMarkup(pieces.flat().join('')));
}

/** Adds marks of any type, span and toggle, which overlap the others. */
function addRandomMarks(page) {
  const offsetArbitrary = fc.nat(page.text.length);
  const markArbitrary = fc
    .tuple(offsetArbitrary, offsetArbitrary, fc.constantFrom(...DETECTION_TYPES), fc.boolean())
    .map(([first, second, type, redacted]) => {
      const [charStart, charEnd] = [Math.min(first, second), Math.max(first, second)];
      return { type, redacted, charStart, charEnd, value: page.text.slice(charStart, charEnd) };
    });
  return fc
    .array(markArbitrary, { maxLength: 4 })
    .map((marks) => ({ ...page, marks: [...marks, ...page.marks] }));
}

test('restoring the protected text gives back the original, up to case', () => {
  const markupArbitrary = fc
    .tuple(valueArbitrary, fc.boolean(), fc.boolean())
    .map(
      ([[type, value], isShown, isUpperCase]) =>
        `{${isShown ? '!' : ''}${type}:${isUpperCase ? value.toUpperCase() : value}}`,
    );
  const property = fc.property(createPageArbitrary(markupArbitrary), (page) => {
    const tokenMap = new TokenMap();
    tokenMap.reserveLiteralPlaceholders(page.text);
    const protectedText = joinSegments(protectText(page, tokenMap));
    const restoredText = joinSegments(restoreParts(protectedText, tokenMap.getEntries()));
    expect(restoredText.toLowerCase()).toBe(page.text.toLowerCase());
  });
  fc.assert(property, PARAMETERS);
});

describe.each(VALUES)('the %s %j', (secretType, secret) => {
  const createDocumentsArbitrary = (pageArbitrary) =>
    fc.array(
      fc
        .array(pageArbitrary, { minLength: 1, maxLength: 3 })
        .map((pages) => ({ id: '', title: secret, pages })),
      { minLength: 1, maxLength: 3 },
    );
  const parameters = { ...PARAMETERS, numRuns: 60 };

  test('is never sent while every occurrence is covered, whatever overlaps it', () => {
    const markupArbitrary = fc
      .tuple(valueArbitrary, fc.boolean())
      .map(
        ([[type, value], isShown]) => `{${isShown && value !== secret ? '!' : ''}${type}:${value}}`,
      );
    const documentsArbitrary = createDocumentsArbitrary(
      createPageArbitrary(markupArbitrary).chain(addRandomMarks),
    );
    const property = fc.property(documentsArbitrary, (documents) => {
      expect(createChatSession(documents, NO_LISTS).outgoing.text).not.toContain(secret);
    });
    fc.assert(property, parameters);
  });

  test('is in no document and no question after "Cover it", when one document covers it', () => {
    const coveringDocument = {
      id: '',
      title: '',
      pages: [parseMarkup(`{${secretType}:${secret}}`)],
    };
    const documentsArbitrary = createDocumentsArbitrary(
      createPageArbitrary(valueArbitrary.map(([, value]) => value)),
    );
    const property = fc.property(documentsArbitrary, (documents) => {
      const session = createChatSession([...documents, coveringDocument], NO_LISTS);
      const { outgoing } = resolveChatLeaks(
        updateDraft(session, { text: `Who has ${secret}?` }),
        true,
      );
      expect(outgoing.text + outgoing.question).not.toContain(secret);
    });
    fc.assert(property, parameters);
  });
});
