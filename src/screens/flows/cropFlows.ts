import { showToast } from '../../components/overlay/toasts';
import { getText } from '../../i18n/getText';
import type { Quad } from '../../types/geometry';
import { type FlowContext, runWithOverlay } from './useFlow';

export async function findEdges(
  { services }: FlowContext,
  photo: Uint8Array,
  onFound: (corners: Quad) => void,
): Promise<void> {
  const { corners } = await runWithOverlay('capture.findingEdges', () =>
    services.engine.scanner.inspectPhoto(photo),
  );
  if (corners) onFound(corners);
  else showToast(getText('crop.noEdges'));
}
