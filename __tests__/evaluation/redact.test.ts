import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getFixturePath } from '../../test/recognition/fixtureFiles';

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'inkover-redact-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function runRedact(inputPaths) {
  return spawnSync('npm', ['run', 'redact', '--', '--output', outputDirectory, ...inputPaths]);
}

function readResult(name) {
  return JSON.parse(readFileSync(path.join(outputDirectory, name), 'utf8'));
}

test('a refused file gets only its error, and the other files go on', () => {
  expect(runRedact(['empty.pdf', 'crop-box.pdf'].map(getFixturePath)).status).toBe(1);
  expect(readdirSync(outputDirectory)).toEqual([
    'crop-box.json',
    'crop-box.pdf',
    'crop-box.txt',
    'empty.json',
  ]);
  expect(readResult('empty.json')).toEqual({ error: 'empty-file' });
  expect(readResult('crop-box.json')).toEqual({
    pages: [{ boxes: expect.arrayContaining([expect.objectContaining({ type: 'ssn' })]) }],
    cpuSeconds: expect.any(Number),
  });
});

test('an input file is never overwritten', () => {
  const inputPath = path.join(outputDirectory, 'original.pdf');
  copyFileSync(getFixturePath('crop-box.pdf'), inputPath);
  expect(runRedact([inputPath]).status).toBe(2);
  expect(readFileSync(inputPath)).toEqual(readFileSync(getFixturePath('crop-box.pdf')));
});
