import { detectValues } from '../../../test/detectValues';

function describeDetector(kind: string, values: string[], publicTexts: string[]) {
  describe(`the ${kind} detector`, () => {
    it.each(values)('finds %j without a label', async (value) => {
      expect(await detectValues(`We noted ${value} yesterday.`)).toEqual([`${kind}: ${value}`]);
    });

    it.each(publicTexts)('finds nothing in %j', async (text) => {
      expect(await detectValues(text)).toEqual([]);
    });
  });
}

describeDetector(
  'ssn',
  [
    '512-44-9087',
    '512 44 9087',
    '512.44.9087',
    '512–44–9087',
    '512\u204344\ufe639087',
    '512449087',
    '917-74-2650',
    'XXX-XX-9087',
    '***-**-9087',
    '5I2-44-9O87',
    '512-44-\n9087',
    '５１２-４４-９０８７',
    '512-44-90\u200b87',
  ],
  ['Wages\t82,192.91\n2025', 'SSN: ___-__-____'],
);

describeDetector(
  'card',
  ['4716 2903 8851 6043', '5427-3190-6648-2157', '3741 926083 55171', '4111111111111111'],
  ['2021 2022 2023 2024'],
);

describeDetector(
  'account',
  ['GB07 QRLW 4027 1853 9062 47', 'DE82513907260048271935', '****5092', '...4471'],
  ['Contents........1024', 'Balance...1250.00'],
);

describeDetector(
  'phone',
  ['(614) 555-0142', '614.555.0187', '1-614-555-0187 ext. 30', '+44 20 7946 0381', '6l4-555-O187'],
  ['Limits 100/300/100', 'Up +12.50 today'],
);

describeDetector(
  'email',
  [
    'm.okonkwo+taxes@mail.example.com',
    "fenella.o'dwyer@example.net",
    'renée@example.fr',
    'rene\u0301e@mu\u0308nchen.example',
    'jo.park@\nexample.org',
    'jo.park@example, org',
    'jo.park(@example.org',
    "jo.park(@'example.org",
    'jo.park(a)example.org',
    'jo.park©example.org',
    'jo.park@examplecorn',
    'jo.park©gmail.com',
    'jo (at) example.org',
    'jo dot park at example dot org',
  ],
  ['2 @ 4.50', 'Sign in at www.gmail.com or at outlook.com'],
);

describeDetector(
  'date',
  [
    '3/7/61',
    '2009-11-04',
    '14-FEB-1948',
    'Mar-07-25',
    'September 22nd, 1963',
    '9th day of October, 2024',
    'O3/l7/2024',
    '04.11.2009',
  ],
  [
    'Tax years 2022-2024',
    'Rev. March 2024',
    'Line 12 may be blank',
    'Section 12-10-14',
    'Pain 10/10',
  ],
);

describeDetector(
  'address',
  [
    '918 W Tamarack Ave Apt 12C, Duluth, MN 55806',
    'P.O. Box 4471, Bozeman, MT 59772',
    'PSC 418 Box 2906, APO AE 09058',
    '44.97712, -93.26501',
  ],
  ['Box 12 of the form', 'Walk 2 miles down the street'],
);

describeDetector('vin', ['1HGCV1F35LA739184'], ['INTERNATIONALIZED']);

describeDetector(
  'username',
  ['@jane-doe', 'linkedin.com/in/jane-doe-4471'],
  ['3 @ each', 'See www.irs.gov/forms'],
);

describeDetector('ip', ['203.0.113.57'], ['See 4.2.1.3']);

describeDetector(
  'other',
  [
    'HO3-7741902',
    '0048 2917 3360',
    '90417726308',
    '135-UU-$42562',
    '135-ID-S42562',
    'PAX 5520 1187',
    'S365-1608-2214.3',
    '981 613 913\n137 868',
  ],
  [
    'Attach Form 1099-NEC. OMB No. 1545-0074. See www.irs.gov/Form1099NEC',
    '42 U.S.C. § 1983 and 26 C.F.R. § 301.7701-3',
    'Odometer 148203, and 120450 miles since',
    'Diagnosis E11.9, CPT 99213',
    'Between $5000-$6000, or US$45000',
    'We paid 1250000.00 and then 987,654',
  ],
);

it('finds a month and day in a table cell', async () => {
  expect(await detectValues('07/14\tGroceries\t12.50')).toEqual(['date: 07/14']);
});

it('finds a written date after a number in a comma-separated row', async () => {
  expect(await detectValues('512-44-9087,17 Mar 1961')).toContain('date: 17 Mar 1961');
});

it('finds the routing and account fields of a MICR line', async () => {
  expect(await detectValues('⑆067183928⑆ 4417029358⑈ 1062')).toEqual([
    'routing: 067183928',
    'account: 4417029358',
  ]);
});

it('covers every group of a MICR line whose symbols OCR misread', async () => {
  const values = await detectValues(':211691185: 4402 118 907 1042');
  expect(values.join('').replace(/\D/g, '')).toBe('21169118544021189071042');
});

it('finds an SSN in comb boxes', async () => {
  expect(await detectValues('5 1 2 | 4 4 | 9 0 8 7')).toEqual(['ssn: 5 1 2 | 4 4 | 9 0 8 7']);
});

it('does not take a numbered scale for comb boxes', async () => {
  expect(await detectValues('1 2 3 4 5 6 7 8 9')).toEqual([]);
});

it('finds a user name and a password', async () => {
  expect(await detectValues('Username: jpark\nPassword: tulip!42')).toEqual([
    'username: jpark',
    'password: tulip!42',
  ]);
});

it.each([
  ['on the next line', 'Password:\n', 'tulip!42'],
  ['in the next cell', 'Password\t', 'tulip!42'],
  ['of any length', 'Password: ', 'tulip!'.repeat(20)],
])('finds a password %s', async (_, label, password) => {
  expect(await detectValues(label + password)).toEqual([`password: ${password}`]);
});

it.each(['Password:\nSignature', 'Username\tPassword\tNotes'])(
  'does not take the next label of %j for a credential',
  async (text) => {
    expect(await detectValues(text)).toEqual([]);
  },
);

it('leaves the product codes of a receipt readable', async () => {
  const receipt = 'MILK 036000291452 3.49\nSODA 012000161155 1.99\nGUM 022000159335 0.99';
  expect(await detectValues(receipt)).toEqual([]);
});
