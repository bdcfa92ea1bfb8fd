/**
 * Usage: npm run benchmark:detection
 *
 * Times detection on each kind of text at two lengths, with Node's JIT and then without it, as on a
 * phone. Exits with status 1 when ten times the text takes more than 12 times as long.
 */
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { cpus } from 'node:os';
import path from 'node:path';
import { INTERPRETER_FLAGS } from '../benchmarks/interpreterFlags';
import { detectPage } from '../src/engine/detection/detectPage';
import { createEntityModel } from '../src/engine/detection/entityModel';
import { layoutPlainText } from '../src/engine/detection/plainText';
import { getCpuSeconds } from './runtime/fileRedaction';
import { nodeInference } from './runtime/nodeInference';

type Timing = { total: number; javaScript: number };

const LAYOUT_DIRECTORY = path.join(__dirname, 'data/layouts');
/** A dense page. */
const SHORT_LENGTH = 5000;
const LENGTH_RATIO = 10;
const MAX_TIME_RATIO = 12;
const RUN_COUNT = 5;

function readLayoutText(relativePath: string): string {
  return readFileSync(path.join(LAYOUT_DIRECTORY, relativePath), 'utf8')
    .replace(/<\/t[dh]>/g, '\t')
    .replace(/<br>|<\/small>/g, '\n')
    .replace(/<style>.*?<\/style>|<[^>]+>/g, '');
}

function listSamples(): Record<string, string> {
  const heldOutNames = readdirSync(path.join(LAYOUT_DIRECTORY, 'held-out'));
  return {
    Documents: heldOutNames.map((name) => readLayoutText(`held-out/${name}`)).join('\n'),
    'Tax forms': readLayoutText('tuning/tax-employer-w2.html'),
    Digits: '7',
    'Spaced digits': '7 4 ',
    'Hyphenated digits': '74-',
    Capitals: 'A',
    'Capitalized words': 'ALDER STREET ',
    Spaces: ' ',
    'Table cells': '12\tab\t',
    'Short lines': 'a\n',
    Punctuation: '.@-*$',
  };
}

const getCpuMilliseconds = (): number => getCpuSeconds() * 1000;

let inferenceMilliseconds = 0;
const entityModel = createEntityModel({
  ...nodeInference,
  async loadBundledModel(assetPath) {
    const session = await nodeInference.loadBundledModel(assetPath);
    return {
      release: () => session.release(),
      async run(inputs) {
        const start = getCpuMilliseconds();
        const outputs = await session.run(inputs);
        inferenceMilliseconds += getCpuMilliseconds() - start;
        return outputs;
      },
    };
  },
});

/** Returns the mean CPU milliseconds of `callCount` calls. */
async function timeCalls(text: string, callCount: number): Promise<Timing> {
  const page = layoutPlainText(text);
  inferenceMilliseconds = 0;
  const start = getCpuMilliseconds();
  for (let call = 0; call < callCount; call++) await detectPage(page, { entityModel });
  const total = getCpuMilliseconds() - start;
  return { total: total / callCount, javaScript: (total - inferenceMilliseconds) / callCount };
}

function getFastest(timings: Timing[]): Timing {
  return timings.reduce((fastest, timing) => (timing.total < fastest.total ? timing : fastest));
}

async function printTable(): Promise<void> {
  console.log('| Text | Short | JavaScript | Long | JavaScript | Long / short |');
  console.log('| --- | --- | --- | --- | --- | --- |');
  for (const [name, sample] of Object.entries(listSamples())) {
    const shortText = sample.padEnd(SHORT_LENGTH, sample).slice(0, SHORT_LENGTH);
    const longText = shortText.repeat(LENGTH_RATIO);
    const [shortRuns, longRuns]: Timing[][] = [[], []];
    for (let run = 0; run < RUN_COUNT; run++) {
      shortRuns.push(await timeCalls(`a${shortText}a`, LENGTH_RATIO));
      longRuns.push(await timeCalls(`a${longText}a`, 1));
    }
    const [short, long] = [getFastest(shortRuns), getFastest(longRuns)];
    const ratio = long.total / short.total;
    const figures = [short.total, short.javaScript, long.total, long.javaScript, ratio];
    console.log(`| ${name} | ${figures.map((figure) => figure.toFixed(1)).join(' | ')} |`);
    if (ratio > MAX_TIME_RATIO) process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const hasJit = !process.execArgv.includes(INTERPRETER_FLAGS[0]);
  console.log(
    `\nCPU milliseconds for ${SHORT_LENGTH} and ${SHORT_LENGTH * LENGTH_RATIO} characters, ` +
      `${hasJit ? 'with' : 'without'} a JIT, on ${cpus()[0].model}, Node ${process.version}\n`,
  );
  await printTable();
  if (!hasJit) return;
  const nodeArguments = [...INTERPRETER_FLAGS, ...process.execArgv, __filename];
  const { status } = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' });
  if (status !== 0) process.exitCode = 1;
}

void main();
