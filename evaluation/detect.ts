/** Usage: npm run detect -- INPUT.jsonl OUTPUT.jsonl */
import { writeFile } from 'node:fs/promises';
import { detectPage } from '../src/engine/detection/detectPage';
import { createEntityModel } from '../src/engine/detection/entityModel';
import { layoutPlainText } from '../src/engine/detection/plainText';
import { nodeInference } from './runtime/nodeInference';
import { readTextRecords } from './scoring/textRecords';

async function detectFile([inputPath, outputPath]: string[]): Promise<void> {
  if (!outputPath) throw new Error('Usage: npm run detect -- INPUT.jsonl OUTPUT.jsonl');
  const entityModel = createEntityModel(nodeInference);
  const lines: string[] = [];
  for (const { id, text } of await readTextRecords(inputPath)) {
    const { findings } = await detectPage(layoutPlainText(text), { entityModel });
    const spans = findings.map(({ charStart: start, charEnd: end, type }) => ({
      start,
      end,
      type,
    }));
    lines.push(`${JSON.stringify({ id, spans })}\n`);
  }
  await writeFile(outputPath, lines.join(''));
}

detectFile(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
