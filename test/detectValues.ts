import { type DetectionModels, detectPage } from '../src/engine/detection/detectPage';
import { layoutPlainText } from '../src/engine/detection/plainText';
import { createFakeEntityModel } from './fakeEntityModel';

export const RULES_ONLY: DetectionModels = { entityModel: createFakeEntityModel([]) };

/** Returns each value found in `text` as "SUBTYPE: VALUE", or as "TYPE: VALUE" without a subtype. */
export async function detectValues(text: string, models = RULES_ONLY): Promise<string[]> {
  const { findings } = await detectPage(layoutPlainText(text), models);
  return findings.map(({ type, subtype, value }) => `${subtype ?? type}: ${value}`);
}
