import { nodeInference } from '../../../evaluation/runtime/nodeInference';
import { createDocumentFilter } from '../../../src/engine/imaging/documentFilter';

const applyDocumentFilter = createDocumentFilter(nodeInference);
const toVector = (value) => ({ type: 'float32', data: Float32Array.of(value), dims: [1] });

test.each([
  ['columns', [1, 2, 4]],
  ['rows', [2, 1, 4]],
])('the paper color between two %s is interpolated', async (_, dims) => {
  const pixels = { type: 'uint8', data: Uint8Array.of(64, 64, 64, 255), dims: [1, 1, 4] };
  const center = { rows: toVector(0.5), columns: toVector(0.5) };
  async function filterCenter(...paperLevels) {
    const data = Float32Array.from(paperLevels.flatMap((level) => [level, level, level, 1]));
    return (await applyDocumentFilter(pixels, { type: 'float32', data, dims }, center)).data;
  }
  expect(await filterCenter(0.25, 0.75)).toEqual(await filterCenter(0.5, 0.5));
});
