import type { SpecialistKind } from '../../types/specialist';
import type { SpecialistRelease } from '../../types/specialistModel';
import type { ModelCache } from './modelCache';

/** A file gets this name only after its SHA-256 has matched. */
export function getModelName({ kind, sha256 }: SpecialistRelease): string {
  return `${kind}-${sha256}.onnx`;
}

export function getPartialName(release: SpecialistRelease): string {
  return `${getModelName(release)}.partial`;
}

export async function isModelCached(
  modelCache: ModelCache,
  release: SpecialistRelease,
): Promise<boolean> {
  return (await modelCache.getSize(getModelName(release))) === release.bytes;
}

export async function deleteModelFiles(
  modelCache: ModelCache,
  kind: SpecialistKind,
  keptNames: string[] = [],
): Promise<void> {
  for (const name of await modelCache.listFiles()) {
    if (name.startsWith(`${kind}-`) && !keptNames.includes(name)) await modelCache.deleteFile(name);
  }
}
