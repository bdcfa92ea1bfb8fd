import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadSpecialist } from '../src/engine/detection/specialist';
import { ImportError } from '../src/engine/import/importer';
import { MAX_FILE_BYTES } from '../src/engine/limits';
import { getDetectionBoxes } from '../src/engine/redaction/coverage';
import { SPECIALIST_KINDS } from '../src/types/specialist';
import {
  type AnalysisOptions,
  analyzeFile,
  exportFile,
  getCpuSeconds,
  loadEngineModels,
} from './runtime/fileRedaction';
import { createNodeEngine, type NodeEngine } from './runtime/nodeEngine';

const USAGE = `Usage: npm run redact -- --output DIR [--specialist ${SPECIALIST_KINDS.join('|')}] [--password TEXT] FILE...`;
const SPECIALIST_DIRECTORY = 'server/specialists';

async function redactFile(
  engine: NodeEngine,
  inputPath: string,
  outputStem: string,
  options: AnalysisOptions,
): Promise<void> {
  if ((await stat(inputPath)).size > MAX_FILE_BYTES) throw new ImportError('size-limit');
  const startSeconds = getCpuSeconds();
  const file = await analyzeFile(engine, new Uint8Array(await readFile(inputPath)), options);
  const pages = file.pages.map((page) => ({
    boxes: page.detections.flatMap((detection) =>
      getDetectionBoxes(page, detection).map((box) => ({ ...box, type: detection.type })),
    ),
  }));
  const cpuSeconds = getCpuSeconds() - startSeconds;

  const { text, pdf } = await exportFile(engine, file);
  await writeFile(`${outputStem}.pdf`, pdf);
  await writeFile(`${outputStem}.txt`, text);
  await writeFile(`${outputStem}.json`, JSON.stringify({ pages, cpuSeconds }));
}

function getOutputStems(inputPaths: string[], outputDirectory: string): string[] {
  const stems = inputPaths.map((input) => path.resolve(outputDirectory, path.parse(input).name));
  const usedPaths = new Set(inputPaths.map((input) => path.resolve(input)));
  for (const pdfPath of stems.map((stem) => `${stem}.pdf`)) {
    if (usedPaths.has(pdfPath)) throw new Error(`${pdfPath} is an input or another input's output`);
    usedPaths.add(pdfPath);
  }
  return stems;
}

async function main(): Promise<void> {
  const { values, positionals: inputPaths } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      specialist: { type: 'string' },
      password: { type: 'string' },
    },
  });
  const kind = SPECIALIST_KINDS.find((name) => name === values.specialist);
  if (!values.output || inputPaths.length === 0 || kind !== values.specialist) {
    throw new Error(USAGE);
  }
  const outputStems = getOutputStems(inputPaths, values.output);
  await mkdir(values.output, { recursive: true });

  const engine = await createNodeEngine();
  const specialist =
    kind &&
    (await loadSpecialist(engine.inference, kind, path.join(SPECIALIST_DIRECTORY, `${kind}.onnx`)));
  await loadEngineModels(engine);
  for (const [index, inputPath] of inputPaths.entries()) {
    const stem = outputStems[index];
    for (const extension of ['pdf', 'txt', 'json'])
      await rm(`${stem}.${extension}`, { force: true });
    try {
      await redactFile(engine, inputPath, stem, { password: values.password, specialist });
    } catch (error) {
      process.exitCode = 1;
      console.error(`${inputPath}: ${error instanceof ImportError ? error.code : error}`);
      if (error instanceof ImportError) {
        await writeFile(`${stem}.json`, JSON.stringify({ error: error.code }));
      }
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
