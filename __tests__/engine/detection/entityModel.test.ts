import { readFileSync } from 'node:fs';
import { nodeInference } from '../../../evaluation/runtime/nodeInference';
import type { TextRecord } from '../../../evaluation/scoring/textRecords';
import { detectPage } from '../../../src/engine/detection/detectPage';
import { createEntityModel } from '../../../src/engine/detection/entityModel';
import { layoutPlainText } from '../../../src/engine/detection/plainText';
import { CanceledError } from '../../../src/engine/runtime/scheduling';
import { breakModel } from '../../../test/brokenInference';
import { detectValues } from '../../../test/detectValues';

const models = { entityModel: createEntityModel(nodeInference) };

describe('the bundled model', () => {
  it.each([
    'Oluwaseun Adebayo',
    'Zsófia Kővári',
    'J. R. Whitcombe',
    'Grant Fields',
    'marta kowalski',
    'Pieter van der Berg',
  ])('finds the name %j in prose', async (name) => {
    const values = await detectValues(`The keys were handed to ${name} after lunch.`, models);
    expect(values).toEqual([`name: ${name}`]);
  });

  it.each(['For value paid, Grantors convey the land.', 'He is due for Bordetella in spring.'])(
    'leaves the domain term in %j readable',
    async (text) => {
      expect(await detectValues(text, models)).toEqual([]);
    },
  );

  it('finds an inverted name as one value', async () => {
    expect(await detectValues('Patient: OKONJO, NGOZI A', models)).toEqual([
      'name: OKONJO, NGOZI A',
    ]);
  });

  it('finds an address block as one value', async () => {
    expect(await detectValues('Nadia Ferro\n77 Heron Neck\nWiscasset, ME 04578', models)).toEqual([
      'name: Nadia Ferro',
      'address: 77 Heron Neck\nWiscasset, ME 04578',
    ]);
  });

  it('finds a business that is a party', async () => {
    expect(await detectValues('Employer: Copper Kettle Bakery LLC', models)).toEqual([
      'organization: Copper Kettle Bakery LLC',
    ]);
  });

  it('continues a name over a line break', async () => {
    const text = 'The lease was signed by Priya\nRaman before the end of the month.';
    expect(await detectValues(text, models)).toEqual(['name: Priya\nRaman']);
  });

  it('ends a name at a paragraph gap', async () => {
    const text = 'Sincerely,\nPriya Raman\n\nSample letter with invented details';
    expect(await detectValues(text, models)).toEqual(['name: Priya Raman']);
  });

  it('leaves the label between two values readable', async () => {
    expect(await detectValues('Name Sunny Abernathy Birthdate 9-30-1962', models)).toEqual([
      'name: Sunny Abernathy',
      'birth_date: 9-30-1962',
    ]);
  });

  it('finds a name far into a long text', async () => {
    const text = `${'The rent is due each month. '.repeat(700)}Ask Imogen Thackeray about it.`;
    expect(await detectValues(text, models)).toEqual(['name: Imogen Thackeray']);
  });

  it.each([
    'Murphy sign is negative.',
    'Breed: Jack Russell Terrier',
    'She drives a Ford Ranger.',
    'Smoke reached the stairs.',
  ])('finds no name in %j', async (text) => {
    expect(await detectValues(text, models)).toEqual([]);
  });

  it('finds a name that is a dictionary word after a title', async () => {
    expect(await detectValues('We wrote to Mr. Smoke.', models)).toEqual(['name: Smoke']);
  });

  it('finds a person who shares a name with a medical term', async () => {
    expect(await detectValues('Did Murphy sign the lease?', models)).toEqual(['name: Murphy']);
  });
});

describe('the reported kinds of miss', () => {
  const records: Required<TextRecord>[] = readFileSync(
    'evaluation/data/faults/detection.jsonl',
    'utf8',
  )
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  it.each(records.filter(({ spans }) => spans.length > 0))(
    'covers $id',
    async ({ text, spans }) => {
      const characters = text.split('');
      for (const { charStart, charEnd } of (await detectPage(layoutPlainText(text), models))
        .findings) {
        characters.fill('', charStart, charEnd);
      }
      const uncovered = spans
        .filter(({ type }) => type !== 'ignore')
        .flatMap(({ start, end }) => characters.slice(start, end));
      expect(uncovered.join('')).not.toMatch(/[\p{L}\d]/u);
    },
  );

  it('covers at most 1% of the words of the records that have no value', async () => {
    const texts = records.filter(({ spans }) => spans.length === 0).map(({ text }) => text);
    const pages = await Promise.all(texts.map((text) => detectPage(layoutPlainText(text), models)));
    const values = pages.flatMap(({ findings }) => findings.map(({ value }) => value));
    const countWords = (parts: string[]) => parts.join(' ').match(/\w+/g)?.length ?? 0;
    expect(countWords(values) / countWords(texts)).toBeLessThanOrEqual(0.01);
  });
});

describe('failure', () => {
  it('rejects when the runtime returns zeros', async () => {
    const entityModel = createEntityModel(breakModel(nodeInference, 'entity.onnx'));
    await expect(detectValues('Hello', { entityModel })).rejects.toThrow('known-answer test');
  });

  it('loads the model again after a failed load', async () => {
    const loadBundledModel = jest
      .fn(nodeInference.loadBundledModel)
      .mockRejectedValueOnce(new Error('Out of memory'));
    const entityModel = createEntityModel({ ...nodeInference, loadBundledModel });
    await expect(detectValues('Dear Imogen,', { entityModel })).rejects.toThrow('Out of memory');
    expect(await detectValues('Dear Imogen,', { entityModel })).toEqual(['name: Imogen']);
  });

  it('rejects when the signal is aborted', async () => {
    const detection = detectPage(layoutPlainText('Hello'), models, { signal: AbortSignal.abort() });
    await expect(detection).rejects.toBeInstanceOf(CanceledError);
  });
});
