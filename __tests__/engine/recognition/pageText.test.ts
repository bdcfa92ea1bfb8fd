import fc from 'fast-check';
import { buildPageText } from '../../../src/engine/recognition/layout/pageText';
import { getPageSkew } from '../../../src/engine/recognition/pageSkew';
import { getSpanBoxes } from '../../../src/engine/recognition/spanBoxes';
import { createTextLine } from '../../../src/engine/recognition/textLine';

const PAGE = { width: 1000, height: 1000 };

/** Each entry is [text, x, y, capHeight]. A character is 0.7 cap heights wide, and a space 0.4. */
function layOutLines(entries, transform = (point) => point) {
  const lines = entries.map(([lineText, x, y, capHeight = 10]) => {
    let end = -0.4;
    const words = lineText.split(' ').map((text) => {
      const start = end + 0.4;
      end = start + text.length * 0.7;
      return { text, start, end, confidence: 1 };
    });
    const ends = [x, x + end * capHeight].map((endX) => ({
      ...transform({ x: endX, y }),
      capHeight,
    }));
    return { line: createTextLine(ends), words };
  });
  return buildPageText(lines, PAGE, 0);
}

function stackLines(texts, x, y) {
  return texts.map((text, index) => [text, x, y + 18 * index]);
}

const TABLE = [
  ...stackLines(['Monthly service charge', 'Transfer to savings account'], 50, 100),
  ...stackLines(['12.00', '450.00'], 800, 100),
  ...stackLines(['Interest paid in this period', 'Balance at the end'], 50, 800),
  ...stackLines(['0.31', '980.10'], 800, 800),
];
const TABLE_TEXT = [
  'Monthly service charge\t12.00',
  'Transfer to savings account\t450.00',
  'Interest paid in this period\t0.31',
  'Balance at the end\t980.10',
].join('\n');

const LEFT_PROSE = [
  'The tenant shall keep the',
  'premises in good repair and',
  'return all of the keys.',
];
const RIGHT_PROSE = [
  'The landlord may enter the',
  'unit after one day of',
  'notice has been given here.',
];
const PROSE_COLUMNS = [...stackLines(LEFT_PROSE, 50, 100), ...stackLines(RIGHT_PROSE, 250, 100)];

describe('reading order', () => {
  test('a table row stays on one line', () => {
    expect(layOutLines(TABLE).text).toBe(TABLE_TEXT);
  });

  test('rows survive skew', () => {
    expect(layOutLines(TABLE, ({ x, y }) => ({ x, y: y + x * 0.08 })).text).toBe(TABLE_TEXT);
  });

  test('rows survive perspective', () => {
    const converge = ({ x, y }) => ({ x, y: 500 + (y - 500) * (1 - x / 10_000) });
    expect(layOutLines(TABLE, converge).text).toBe(TABLE_TEXT);
  });

  test('columns of prose are not interleaved', () => {
    expect(layOutLines(PROSE_COLUMNS).text).toBe([...LEFT_PROSE, ...RIGHT_PROSE].join('\n'));
  });

  test('a table right below columns of prose keeps its rows', () => {
    const { text } = layOutLines([
      ...PROSE_COLUMNS,
      ...stackLines(['Rent', 'Parking', 'Storage'], 50, 160),
      ...stackLines(['950.00', '40.00', '15.00'], 250, 160),
    ]);
    const tableRows = ['Rent\t950.00', 'Parking\t40.00', 'Storage\t15.00'];
    expect(text.split('\n')).toEqual([...LEFT_PROSE, ...RIGHT_PROSE, ...tableRows]);
  });

  test('an address beside labelled values stays together', () => {
    const address = ['Ilse Villalobos', '19 Elm Court', 'Austin, TX 78701'];
    const values = ['Policy: 4471', 'Agent: Noor', 'Term: 6 months'];
    const { text } = layOutLines([
      ...stackLines(address, 50, 100),
      ...stackLines(values, 500, 100),
    ]);
    expect(text.split('\n')).toEqual([...address, ...values]);
  });

  test('a side note stays together', () => {
    const values = ['Policy: 4471', 'Agent: Noor', 'Term: 6 months'];
    const { text } = layOutLines([
      ...stackLines(values, 50, 100),
      ...stackLines(LEFT_PROSE, 500, 100),
    ]);
    expect(text.split('\n')).toEqual([...values, ...LEFT_PROSE]);
  });

  test("a table's column in lower case is no side note", () => {
    const drugs = ['Metformin', 'Lisinopril', 'Ibuprofen'];
    const directions = ['twice daily with food', 'once daily at night', 'as needed for pain'];
    const { text } = layOutLines([
      ...stackLines(drugs, 50, 100),
      ...stackLines(directions, 300, 100),
    ]);
    expect(text.split('\n')).toEqual(drugs.map((drug, index) => `${drug}\t${directions[index]}`));
  });

  test("a numbered box's amount stays with its label at the same type size", () => {
    const fields = [
      ['1 Wages', '520.00'],
      ['2 Tax withheld', '61.00'],
      ['3 Tips', '7.50'],
    ];
    const { text } = layOutLines(
      fields.flatMap((field, index) => stackLines(field, 50 + 200 * index, 100)),
    );
    expect(text.split('\n')).toEqual(fields.map((field) => field.join('\t')));
  });

  test('a table with two long text columns keeps its rows', () => {
    const [item, note] = ['Review of the annual filing', 'Sent to client by mail'];
    const { text } = layOutLines([
      ...stackLines([item, item, item], 50, 100),
      ...stackLines([note, note, note], 400, 100),
    ]);
    expect(text.split('\n')).toEqual(Array(3).fill(`${item}\t${note}`));
  });

  test('addresses side by side are not interleaved', () => {
    const left = ['Bill to', '19 Elm Court', 'Austin, TX 78701'];
    const right = ['Ship to', '882 Birch Lane', 'Reno, NV 89501'];
    const { text } = layOutLines([...stackLines(left, 50, 100), ...stackLines(right, 500, 100)]);
    expect(text).toBe([...left, ...right].join('\n'));
  });

  test("a form's value stays with its label, also after an empty field", () => {
    const labels = ['First name', 'Suffix', 'Last name', 'Premium'];
    const { text } = layOutLines([
      ...labels.map((label, index) => [label, 50 + 200 * index, 100, 7]),
      ['Ilse', 50, 115],
      ['Villalobos', 450, 115],
      ['711.00', 750, 115],
    ]);
    expect(text).toBe('First name\tIlse\nLast name\tVillalobos\nPremium\t711.00\nSuffix');
  });

  test('every word appears once, at its own offsets', () => {
    const coordinate = fc.integer({ min: 0, max: 400 });
    const position = fc.tuple(coordinate, coordinate, fc.integer({ min: 6, max: 14 }));
    const property = fc.property(
      fc.array(position, { minLength: 1, maxLength: 60, size: 'max' }),
      (positions) => {
        const entries = positions.map((rest, index) => [
          `aa${index} bb${index} cc${index} dd${index}`,
          ...rest,
        ]);
        const { text, words } = layOutLines(entries);
        const expected = entries.flatMap(([lineText]) => lineText.split(' '));
        expect(words.map((word) => text.slice(word.charStart, word.charEnd)).sort()).toEqual(
          expected.sort(),
        );
      },
    );
    fc.assert(property, { seed: 3 });
  });
});

test('getPageSkew measures the slope of the lines', () => {
  const pageText = layOutLines(TABLE, ({ x, y }) => ({ x, y: y + x * 0.1 }));
  expect(getPageSkew(pageText, PAGE)).toBeCloseTo(5.7, 1);
});

describe('getSpanBoxes', () => {
  function getAllBoxes(pageText) {
    return getSpanBoxes(pageText, { charStart: 0, charEnd: pageText.text.length });
  }

  test('a wrapped value gets one box for each line', () => {
    expect(
      getAllBoxes(layOutLines(stackLines(['19 Elm Court', 'Austin, TX'], 50, 100))),
    ).toHaveLength(2);
  });

  test('a wide gap between cells stays uncovered', () => {
    expect(
      getAllBoxes(
        layOutLines([
          ['Ilse', 50, 100],
          ['Villalobos', 500, 100],
        ]),
      ),
    ).toHaveLength(2);
  });

  test('a skewed line gets low boxes with no gap between them', () => {
    const entries = [['882 Birch Lane Apt 4, Reno, NV 89501', 50, 100]];
    const boxes = getAllBoxes(layOutLines(entries, ({ x, y }) => ({ x, y: y + x * 0.1 })));
    expect(Math.max(...boxes.map(({ h }) => h))).toBeLessThan(0.025);
    boxes
      .slice(1)
      .forEach(({ x }, index) => expect(x).toBeLessThan(boxes[index].x + boxes[index].w + 1e-9));
  });

  test('boxes stay inside the page', () => {
    expect(getAllBoxes(layOutLines([['Ilse', 0, 4]]))).toMatchObject([{ x: 0, y: 0 }]);
  });
});
