// Times Inkover, from a file's bytes to its boxes, and Tesseract alone on the same pages.
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { cpus, tmpdir } from 'node:os';
import path from 'node:path';
import { sumValues } from '../src/engine/recognition/statistics';
import { analyzeFile, getCpuSeconds, loadEngineModels } from './runtime/fileRedaction';
import { createNodeEngine, type NodeEngine } from './runtime/nodeEngine';

type InkoverTiming = { inputPath: string; capture: string; pageCount: number; seconds: number };

type Timing = InkoverTiming & { tesseractSeconds: number };

const TIMED_TESSERACT =
  'TIMEFORMAT="%U %S"; { time OMP_THREAD_LIMIT=1 tesseract "$0" "$1" 2> "$1.log"; } 2>&1';

/** A PDF is rendered at 200 dpi beforehand, which is not counted. */
async function timeTesseract(inputPath: string): Promise<number> {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkover-benchmark-'));
  try {
    let imagePaths = [inputPath];
    if (inputPath.endsWith('.pdf')) {
      execFileSync('pdftoppm', ['-r', '200', '-png', inputPath, path.join(directory, 'page')]);
      imagePaths = (await readdir(directory)).map((name) => path.join(directory, name));
    }
    return sumValues(imagePaths, (imagePath) => {
      const commandArguments = ['-c', TIMED_TESSERACT, imagePath, path.join(directory, 'text')];
      const output = execFileSync('bash', commandArguments, { encoding: 'utf8' });
      return sumValues(output.split(' '), Number);
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function timeInkover(engine: NodeEngine, labelsPath: string): Promise<InkoverTiming> {
  const { file, capture } = JSON.parse(await readFile(labelsPath, 'utf8'));
  const inputPath = path.join(path.dirname(labelsPath), file);
  const startSeconds = getCpuSeconds();
  const { pages } = await analyzeFile(engine, new Uint8Array(await readFile(inputPath)));
  return { inputPath, capture, pageCount: pages.length, seconds: getCpuSeconds() - startSeconds };
}

function formatRow(name: string, timings: Timing[]): string {
  const pageCount = sumValues(timings, (timing) => timing.pageCount);
  const seconds = sumValues(timings, (timing) => timing.seconds) / pageCount;
  const tesseractSeconds = sumValues(timings, (timing) => timing.tesseractSeconds) / pageCount;
  const figures = [seconds, tesseractSeconds, seconds / tesseractSeconds];
  return `| ${name} | ${pageCount} | ${figures.map((figure) => figure.toFixed(2)).join(' | ')} |`;
}

async function main(): Promise<void> {
  const [dataDirectory] = process.argv.slice(2);
  if (!dataDirectory) throw new Error('Usage: npm run benchmark:recognition -- DATA_DIRECTORY');
  const labelNames = (await readdir(dataDirectory)).filter((name) => name.endsWith('.json'));
  const engine = await createNodeEngine();
  await loadEngineModels(engine);
  const inkoverTimings: InkoverTiming[] = [];
  for (const name of labelNames.sort()) {
    inkoverTimings.push(await timeInkover(engine, path.join(dataDirectory, name)));
  }
  // Starting a child process slows this one's next page, so Tesseract's turn comes last.
  const timings: Timing[] = [];
  for (const timing of inkoverTimings) {
    timings.push({ ...timing, tesseractSeconds: await timeTesseract(timing.inputPath) });
  }

  console.log(`CPU seconds a page on ${cpus()[0].model}, Node ${process.version}\n`);
  console.log('| Capture | Pages | Inkover | Tesseract | Ratio |\n| --- | --- | --- | --- | --- |');
  for (const capture of new Set(timings.map((timing) => timing.capture))) {
    console.log(
      formatRow(
        capture,
        timings.filter((timing) => timing.capture === capture),
      ),
    );
  }
  console.log(formatRow('all', timings));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
