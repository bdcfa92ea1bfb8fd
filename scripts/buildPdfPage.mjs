// Builds the self-contained page in which the phone runs PDFium, and copies PDFium beside it.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const sourceDirectory = new URL('../src/services/pdf/page/', import.meta.url);
const outputDirectory = new URL('../assets/generated/', import.meta.url);

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('main.ts', sourceDirectory))],
  bundle: true,
  minify: true,
  write: false,
  target: ['chrome97', 'safari16'],
  define: { 'import.meta.url': '"about:blank"' },
});
const template = await readFile(new URL('index.html', sourceDirectory), 'utf8');
const html = template.replace('<script>', (tag) => tag + outputFiles[0].text);
const wasmUrl = new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm'));

await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL('pdf-page.html', outputDirectory), html);
await copyFile(wasmUrl, new URL('pdfium.bin', outputDirectory));
