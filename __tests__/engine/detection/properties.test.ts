import fc from 'fast-check';
import { detectPage } from '../../../src/engine/detection/detectPage';
import { layoutPlainText } from '../../../src/engine/detection/plainText';
import { detectValues, RULES_ONLY } from '../../../test/detectValues';

fc.configureGlobal({ seed: 6, numRuns: 150 });

const FRAGMENTS = [
  'Account no.',
  'SSN',
  '512-44-9087',
  '(614) 555-0142',
  'jo@example.org',
  '418 Alder Street',
  'March 3, 2024',
  '7730419826',
  '$1,250.00',
  'the tenant',
  'Form W-2\tWage and Tax Statement\nLast name\nSocial security number\nControl number',
  '🐶',
];

function joinFragments(fragment: fc.Arbitrary<string>) {
  const part = fc.tuple(fragment, fc.constantFrom(' ', '\t', '\n', ', '));
  return fc.array(part, { maxLength: 12 }).map((parts) => parts.flat().join(''));
}

const cleanDocument = joinFragments(fc.constantFrom(...FRAGMENTS));
const anyDocument = joinFragments(
  fc.oneof(fc.constantFrom(...FRAGMENTS, '\u200b', '\r'), fc.string({ unit: 'binary' })),
);

it('returns sorted, disjoint findings, each with its text and a box', () =>
  fc.assert(
    fc.asyncProperty(anyDocument, async (text) => {
      const { findings } = await detectPage(layoutPlainText(text), RULES_ONLY);
      findings.forEach(({ charStart, charEnd, value, boxes }, index) => {
        expect(charStart).toBeGreaterThanOrEqual(findings[index - 1]?.charEnd ?? 0);
        expect(value).toBe(text.slice(charStart, charEnd));
        expect(boxes[0].w * boxes[0].h).toBeGreaterThan(0);
      });
    }),
  ));

it('covers an SSN in any surrounding text', () =>
  fc.assert(
    fc.asyncProperty(
      anyDocument,
      fc.stringMatching(/^\d{3}-\d{2}-\d{4}$/),
      anyDocument,
      async (before, ssn, after) => {
        expect((await detectValues(`${before} and ${ssn} and ${after}`)).join()).toContain(ssn);
      },
    ),
  ));

it('never covers an amount after a private label', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('Account', 'Social security', 'Claim', 'Loan', 'Card'),
      fc.constantFrom(' ', ': $', '\t', '\n'),
      fc.nat(),
      fc.boolean(),
      async (label, separator, cents, useGrouping) => {
        const amount = (cents / 100).toLocaleString('en-US', {
          minimumFractionDigits: 2,
          useGrouping,
        });
        expect(await detectValues(label + separator + amount)).toEqual([]);
      },
    ),
  ));

it.each([
  ['Windows line endings', '\n', '\r\n'],
  ['no-break spaces', ' ', '\u00a0'],
  ['en dashes', '-', '–'],
])('finds the same values with %s', (_, plain, variant) =>
  fc.assert(
    fc.asyncProperty(cleanDocument, async (text) => {
      const values = await detectValues(text.replaceAll(plain, variant));
      expect(values.map((value) => value.replaceAll(variant, plain))).toEqual(
        await detectValues(text),
      );
    }),
  ),
);
