import fc from 'fast-check';
import { nodeInference } from '../../../evaluation/runtime/nodeInference';
import { type DetectionModels, detectPage } from '../../../src/engine/detection/detectPage';
import { createEntityModel } from '../../../src/engine/detection/entityModel';
import { layoutPlainText } from '../../../src/engine/detection/plainText';
import { loadSpecialist, type Specialist } from '../../../src/engine/detection/specialist';
import { DETECTION_TYPES } from '../../../src/types/detection';
import type { SpecialistKind } from '../../../src/types/specialist';
import { detectValues } from '../../../test/detectValues';
import { createFakeEntityModel } from '../../../test/fakeEntityModel';

const entityModel = createEntityModel(nodeInference);

function describeSpecialist(kind: SpecialistKind, cases: string[][], publicText: string) {
  describe(`the ${kind} specialist`, () => {
    let specialist: Specialist;
    beforeAll(async () => {
      specialist = await loadSpecialist(nodeInference, kind, `server/specialists/${kind}.onnx`);
    });

    it.each(cases)('finds %j', async (expected, text) => {
      expect(await detectValues(text, { entityModel, specialist })).toEqual([expected]);
    });

    it("leaves the domain's public terms readable", async () => {
      expect(await detectValues(publicText, { entityModel, specialist })).toEqual([]);
    });
  });
}

describeSpecialist(
  'insurance',
  [
    ['policy: 57500', 'This renewal replaces 57500 next month.'],
    ['plate: 482 KTD', 'A truck bearing Ohio tag 482 KTD left the scene.'],
    [
      'loss_location: Fulton Street and Ninth Avenue',
      'The crash happened at Fulton Street and Ninth Avenue.',
    ],
    ['loss_location: 14 Mill Road', 'Location of loss: 14 Mill Road'],
    ['address: 14 Mill Road', 'Mailing address: 14 Mill Road'],
    ['claimant: Odette Marsh', 'Claimant: Odette Marsh'],
    ['witness: Omar Haddad', 'A witness, Omar Haddad, saw it.'],
    ['adjuster: Tamsin Rourke', 'We wrote to Tamsin Rourke, the adjuster.'],
    ['loss_date: 6/2/25', 'The fire occurred on 6/2/25.'],
    ['medicare: 4TE7-QK2-HN58', 'Medicare was billed under 4TE7-QK2-HN58.'],
    ['authorization: A0448172', 'Surgery was approved under A0448172.'],
  ],
  'Collision coverage on the Mazda CX-5 pays Actual Cash Value, less $500.00.',
);

describeSpecialist(
  'veterinary',
  [
    ['pet: Clover', 'Clover is due for a dental cleaning.'],
    ['pet: Tugboat', 'Please keep Tugboat quiet for ten days.'],
    ['microchip: 981 613 913 137 868', 'The scanner read 981 613 913 137 868.'],
    ['license: VET.0009417', 'State license VET.0009417'],
    ['accession: 70-18-365', 'The biopsy was submitted as 70-18-365.'],
  ],
  'A Golden Retriever with Lyme disease needs Doxycycline 100 mg. Give Gabapentin before handling.',
);

it("prefers a label's type to a specialist's", async () => {
  const claim = { type: 'account', subtype: 'claim', charStart: 8, charEnd: 13 } as const;
  const specialist = { findFields: async () => [claim] };
  expect(await detectValues('Policy: 48213', { entityModel, specialist })).toEqual([
    'policy: 48213',
  ]);
});

it("rejects the other specialist's model file", async () => {
  const loading = loadSpecialist(nodeInference, 'insurance', 'server/specialists/veterinary.onnx');
  await expect(loading).rejects.toThrow('known-answer test');
});

it('shares one lexicon with the entity model', async () => {
  const inference = { ...nodeInference, readBundledData: jest.fn(nodeInference.readBundledData) };
  const specialist = await loadSpecialist(
    inference,
    'insurance',
    'server/specialists/insurance.onnx',
  );
  await detectValues('Hello', { entityModel: createEntityModel(inference), specialist });
  expect(inference.readBundledData).toHaveBeenCalledTimes(1);
});

it('only adds to general detection, whatever a specialist returns', async () => {
  const text =
    'Ann Tull, SSN 512-44-9087, of 418 Alder Street, has policy 48213.\nTull\t48213\tAnn';
  const general = { entityModel: createFakeEntityModel(['Ann Tull']) };
  const findCoveredOffsets = async (models: DetectionModels) => {
    const { findings } = await detectPage(layoutPlainText(text), models);
    return Array.from(text.matchAll(/\w/g), ({ index }) => index).filter((offset) =>
      findings.some(({ charStart, charEnd }) => charStart <= offset && offset < charEnd),
    );
  };
  const expected = await findCoveredOffsets(general);
  const field = fc
    .tuple(fc.constantFrom(...DETECTION_TYPES), fc.nat(text.length - 12), fc.nat(11))
    .map(([type, charStart, length]) => ({ type, charStart, charEnd: charStart + length + 1 }));

  await fc.assert(
    fc.asyncProperty(fc.array(field, { maxLength: 4 }), async (fields) => {
      const specialist = { findFields: async () => fields };
      const offsets = await findCoveredOffsets({ ...general, specialist });
      expect(offsets).toEqual(expect.arrayContaining(expected));
    }),
    { seed: 8 },
  );
});
