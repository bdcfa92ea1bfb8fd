// Writes the licence texts that the app shows under "Open-source licences".
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseNotice } from '../src/types/license';

type LockedPackage = { dev?: boolean; devOptional?: boolean; license?: string };

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(?:licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}

const packages: Record<string, LockedPackage> = JSON.parse(
  readFileSync('package-lock.json', 'utf8'),
).packages;
const noticesByName = new Map<string, LicenseNotice>();
for (const [directory, { dev, devOptional, license = '' }] of Object.entries(packages)) {
  if (!directory || dev || devOptional || !existsSync(directory)) continue;
  const name = directory.replace(/.*node_modules\//, '');
  noticesByName.set(name, { name, license, text: readLicenseText(directory) });
}
const notices = [...noticesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
mkdirSync('assets/generated', { recursive: true });
writeFileSync('assets/generated/licenses.json', JSON.stringify(notices));
