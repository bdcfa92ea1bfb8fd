// Usage: node scripts/runBundled.mjs ENTRY.ts [ARGUMENT...]
// Runs ENTRY.ts as one bundle, as the phone runs the app. Under tsx, the wrappers around each import
// and each function would add a tenth to the engine's CPU time.
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { build, stop } from 'esbuild';

process.argv.splice(1, 1);
const entryPath = path.resolve(process.argv[1]);
const { outputFiles } = await build({
  entryPoints: [entryPath],
  bundle: true,
  platform: 'node',
  mainFields: ['module', 'main'],
  // These packages read files that lie beside their code.
  external: [
    'onnxruntime-node',
    '@julusian/jpeg-turbo',
    'canvaskit-wasm',
    '@embedpdf/pdfium',
    '@expo-google-fonts/*',
  ],
  write: false,
});
await stop();
const runBundle = compileFunction(outputFiles[0].text, ['require'], {
  filename: `${entryPath} (bundled)`,
});
runBundle(createRequire(entryPath));
