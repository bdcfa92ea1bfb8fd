// Measures the scanner and the graphics detector on generated photos and pages.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createNodeEngine } from '../runtime/nodeEngine';
import { evaluateFaces } from './evaluateFaces';
import { evaluateGraphics } from './evaluateGraphics';
import { evaluateScanner } from './evaluateScanner';
import { formatOutcomes, type Outcome } from './report';

const PHOTO_COUNT = 240;
const PAGE_COUNT = 70;

async function main(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      seed: { type: 'string', default: 'report' },
      'failure-directory': { type: 'string' },
    },
  });
  const failureDirectory = options['failure-directory'];
  if (failureDirectory) await mkdir(failureDirectory, { recursive: true });
  const engine = await createNodeEngine();
  const evaluations = {
    scanner: evaluateScanner(engine, options.seed, PHOTO_COUNT),
    graphics: evaluateGraphics(engine, options.seed, PAGE_COUNT),
    faces: evaluateFaces(engine),
  };
  const outcomes: Omit<Outcome, 'file'>[] = [];
  for (const [name, evaluation] of Object.entries(evaluations)) {
    if (positionals.length > 0 && !positionals.includes(name)) continue;
    for await (const { file, ...outcome } of evaluation) {
      outcomes.push(outcome);
      if (outcome.isPassed || !failureDirectory) continue;
      await writeFile(path.join(failureDirectory, `${outcomes.length} ${outcome.group}.jpg`), file);
    }
  }
  console.log(formatOutcomes(outcomes));
}

void main();
