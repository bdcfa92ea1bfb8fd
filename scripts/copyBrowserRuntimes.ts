// Copies the WebAssembly builds of Skia and ONNX Runtime to where the browser preview serves them.
import { cpSync } from 'node:fs';
import path from 'node:path';

const RUNTIME_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'onnxruntime-web/dist/ort.wasm.min.js',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
];

for (const file of RUNTIME_FILES) {
  cpSync(path.join('node_modules', file), path.join('dev/public/vendor', path.basename(file)));
}
