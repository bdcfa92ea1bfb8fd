import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';
import { buildRedactedZip } from '../../../src/engine/export/redactedZip';

test.each([1, 2 ** 19, 2 ** 20 + 1])('a PDF of %i bytes is whole in the ZIP', async (byteCount) => {
  const pdf = randomBytes(byteCount);
  const entries = unzipSync(await buildRedactedZip([randomBytes(10), pdf]));
  expect(pdf.equals(entries['redacted-2.pdf'])).toBe(true);
});
