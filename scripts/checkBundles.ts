// Fails when a production bundle in dist/ contains a development module or asset.
import { readFileSync } from 'node:fs';

const DEVELOPMENT_PATH =
  /^\/?(?:__tests__|benchmarks|dev|e2e|evaluation|test|training)\/|node_modules\/(?:canvaskit-wasm|onnxruntime-web|react-native-web)\//;

function readExportedJson<T>(path: string): T {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

function checkPaths(subject: string, paths: string[], requiredPath: string): void {
  const relativePaths = paths.map((path) => path.replace(process.cwd(), ''));
  if (!relativePaths.includes(requiredPath))
    throw new Error(`${subject}: ${requiredPath} is missing`);
  const developmentPaths = relativePaths.filter((path) => DEVELOPMENT_PATH.test(path));
  if (developmentPaths.length > 0)
    throw new Error(`${subject}: found ${developmentPaths.join(', ')}`);
  console.log(`${subject}: ${paths.length} files, none for development`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson<{ sources: string[] }>(
    `${fileMetadata[platform].bundle}.map`,
  );
  checkPaths(`The ${platform} bundle`, sources, '/src/services/deviceServices.ts');
}
const assets = Object.values(
  readExportedJson<Record<string, { files: string[] }>>('assetmap.json'),
);
checkPaths(
  'The assets',
  assets.flatMap((asset) => asset.files),
  '/assets/models/entity.onnx',
);
