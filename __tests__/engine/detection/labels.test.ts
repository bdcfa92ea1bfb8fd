import { detectValues } from '../../../test/detectValues';

it.each([
  ['before the value', 'Policy no. 48213'],
  ['in the cell to the left', 'Policy\t48213'],
  ['in the cell above', 'Policy number\tPremium\n48213\t120.00'],
  ['in prose', 'The policy is 48213 as of today.'],
  ['that OCR misread', 'P0licy No: 48213'],
])('reads a label %s', async (_, text) => {
  expect(await detectValues(text)).toEqual(['policy: 48213']);
});

it('applies a column header to every row', async () => {
  const table = 'Claim\tUnits\n48213\t12345\n48877\t23456\n51902\t34567';
  expect(await detectValues(table)).toEqual(['claim: 48213', 'claim: 48877', 'claim: 51902']);
});

it.each([
  ['plain fields', 'Plan,Policy,Units\nbasic,48213,12345\nfull,51902,23456'],
  ['spaces', 'Plan, Policy no., Units\nbasic, 48213, 12345\nfull, 51902, 23456'],
  ['a comma in a field', 'Plan,Due,Policy\n"basic, old",9.50,48213\nfull,$1,200.00,51902'],
  ['quoted values', '"Plan","Policy","Units"\n"basic","48213","1"\n"full","51902","2"'],
])('applies the header of comma-separated text with %s', async (_, text) => {
  expect(await detectValues(text)).toEqual(['policy: 48213', 'policy: 51902']);
});

it.each([
  ['SSN: 51-449', 'ssn: 51-449'],
  ['The card ending in 5092 was charged.', 'card: 5092'],
  ['The account on file ends in 5528.', 'account: 5528'],
  ['Plate: KLM 4410', 'plate: KLM 4410'],
  ['Cell 5035550164', 'phone: 5035550164'],
  ['what about claim cl-00917?', 'claim: cl-00917'],
  ['State license VET.0009417', 'license: VET.0009417'],
  ['CVV 123', 'pin: 123'],
  ['MRN\t$183206', 'record: $183206'],
])('finds the incomplete or misread value of %j', async (text, expected) => {
  expect(await detectValues(text)).toEqual([expected]);
});

it.each([
  ['Account 002 799 6742', 'account: 002 799 6742'],
  ['DOB 3761', 'birth_date: 3761'],
  ['DOB 3/7/61', 'birth_date: 3/7/61'],
  ['Routing 271974635', 'routing: 271974635'],
])('takes the type of %j from its label', async (text, expected) => {
  expect(await detectValues(text)).toEqual([expected]);
});

it('covers a number that is too long for its public label', async () => {
  expect(await detectValues('The title 44718209 was issued.')).toEqual(['other: 44718209']);
});

it.each(['Account balance 48213', 'Loan $250000', 'Checking\t1,204.18', 'Account number: N/A'])(
  'finds nothing in %j',
  async (text) => {
    expect(await detectValues(text)).toEqual([]);
  },
);
