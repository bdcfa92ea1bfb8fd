import { detectPage } from '../../../src/engine/detection/detectPage';
import { layoutPlainText } from '../../../src/engine/detection/plainText';
import { TAX_FORMS } from '../../../src/engine/detection/taxForms/formDefinitions';
import { getSpanText } from '../../../src/engine/primitives/spans';
import type { Box } from '../../../src/types/geometry';
import { detectValues, RULES_ONLY } from '../../../test/detectValues';
import { createFakeEntityModel } from '../../../test/fakeEntityModel';

function fillW2({ ssn = '512-44-9087', employee = 'Ada Quist' } = {}) {
  return [
    'Form W-2\tWage and Tax Statement',
    "a Employee's social security number\t1 Wages, tips, other compensation",
    `${ssn}\t52,000.00`,
    "e Employee's name\t2 Federal income tax withheld",
    `${employee}\t6,418.25`,
    'For Privacy Act Notice, see page 2.\tFile this copy before January 31, 2026',
  ].join('\n');
}

async function recognizeForm(text: string) {
  return (await detectPage(layoutPlainText(text), RULES_ONLY)).taxForm;
}

/** Whether one of `boxes` contains the center of where `word` stands in the filled `text`. */
function coversWord(boxes: Box[], text: string, word: string) {
  const { box } = layoutPlainText(text).words.find((span) => getSpanText(text, span) === word)!;
  const [centerX, centerY] = [box.x + box.w / 2, box.y + box.h / 2];
  return boxes.some(
    ({ x, y, w, h }) => x < centerX && centerX < x + w && y < centerY && centerY < y + h,
  );
}

describe('recognition', () => {
  it.each(TAX_FORMS)('recognizes $title and its plan', async ({ title, plan, ...form }) => {
    const text = [
      `${form.number}\t${form.heading}`,
      'OMB No. 1545-0001\nLast name\nSocial security number\nAccount number',
      ...form.boxes.map(({ number, label }) => `${number} ${label}`),
    ].join('\n');
    expect(await recognizeForm(text)).toMatchObject({ title, plan });
  });

  it('tolerates OCR errors in the heading', async () => {
    const text = fillW2().replace('Wage and Tax Statement', 'Wageand Tax Statemcnt');
    expect(await recognizeForm(text)).toMatchObject({ title: 'Form W-2' });
  });

  it('recognizes a page whose text ends inside a label', async () => {
    const text = `${fillW2()}\n4 Social security tax withhe`;
    expect(await recognizeForm(text)).toMatchObject({ title: 'Form W-2' });
  });

  it('does not take a letter that mentions a form for that form', async () => {
    const letter =
      'Please send your Form W-2, the Wage and Tax Statement, with your last name on it.';
    expect(await recognizeForm(letter)).toBeNull();
  });
});

describe('box names', () => {
  const list = [
    'Form W-2\tWage and Tax Statement',
    "Employee's name",
    'Wages, tips, other comp.\t52,000.00',
    'Federal income tax withheld\t6,418.25',
  ].join('\n');

  it.each([
    ['grid', fillW2()],
    ['list', list],
  ])('names the amounts of a %s', async (_, text) => {
    const { boxes } = (await recognizeForm(text))!;
    expect(boxes.map((box) => `${box.name}: ${getSpanText(text, box)}`)).toEqual([
      'Box 1, Wages: 52,000.00',
      'Box 2, Federal income tax withheld: 6,418.25',
    ]);
  });

  it('leaves a box unnamed when its printed number differs', async () => {
    const { boxes } = (await recognizeForm(fillW2().replace('2 Federal', '9 Federal')))!;
    expect(boxes.map(({ name }) => name)).toEqual(['Box 1, Wages']);
  });
});

describe('identity fields', () => {
  it('covers misread text by its position', async () => {
    expect(await detectValues(fillW2({ employee: 'vvm ~ullr' }))).toContain('name: vvm ~ullr');
  });

  it.each(['or 44 9087', 'or 026 5419', '512 to 908'])(
    'covers %j, in which digits became a word',
    async (ssn) => {
      expect(await detectValues(fillW2({ ssn }))).toContain(`ssn: ${ssn}`);
    },
  );

  it('covers a long line of which OCR made one letter', async () => {
    const page = layoutPlainText(fillW2({ employee: 'l' }));
    page.words.find((word) => getSpanText(page.text, word) === 'l')!.layoutBox.w = 6;
    const { findings } = await detectPage(page, RULES_ONLY);
    expect(findings).toContainEqual(expect.objectContaining({ type: 'name', value: 'l' }));
  });

  it('covers ink that OCR did not read', async () => {
    const hasInk = (box: Box) => coversWord([box], fillW2(), 'Quist');
    const page = layoutPlainText(fillW2({ employee: '' }));
    const { findings } = await detectPage(page, RULES_ONLY, { hasInk });
    expect(findings.filter(({ boxes }) => coversWord(boxes, fillW2(), 'Quist'))).toMatchObject([
      { type: 'name', value: '' },
    ]);
  });

  it('covers the whole of a number field in which OCR read only letters', async () => {
    const [{ boxes }] = (await detectPage(layoutPlainText(fillW2({ ssn: 'NW' })), RULES_ONLY))
      .findings;
    expect(coversWord(boxes, fillW2({ ssn: '512 44 9087' }), '9087')).toBe(true);
  });

  it('covers the comb boxes whose digits OCR dropped', async () => {
    const page = layoutPlainText(fillW2({ ssn: '5 1 2 4 4' }));
    const [{ boxes }] = (await detectPage(page, RULES_ONLY)).findings;
    expect(coversWord(boxes, fillW2({ ssn: '5 1 2 4 4 9 0 8 7' }), '7')).toBe(true);
  });

  it('covers the whole page when one line of text cannot locate a field with ink', async () => {
    const page = layoutPlainText('OMB No. 1545-0074\tLast name\tSocial security number');
    const { findings } = await detectPage(page, RULES_ONLY, { hasInk: () => true });
    expect(findings[0].boxes).toEqual([{ x: 0, y: 0, w: 1, h: 1 }]);
  });

  it('finds nothing on a blank form', async () => {
    expect(await detectValues(fillW2({ ssn: '', employee: '' }))).toEqual([]);
  });

  it('ignores printed wording that the entity model takes for a name', async () => {
    const entityModel = createFakeEntityModel(['Federal']);
    expect(await detectValues(fillW2(), { entityModel })).not.toContain('name: Federal');
  });

  it('covers the fields of an IRS form that has no definition', async () => {
    const text = 'Form 8863\tOMB No. 1545-0074\nLast name\tSocial security number\nvvmullr\t51 90';
    expect(await detectValues(text)).toEqual(['name: vvmullr', 'ssn: 51 90']);
  });
});
