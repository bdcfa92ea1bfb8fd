import type { GraphicsDetector } from '../src/engine/graphics/graphicsDetector';

/** Finds nothing, and runs no model. */
export const fakeGraphicsDetector: GraphicsDetector = {
  detect: async () => ({ hasUnreadInk: () => false, listFindings: () => [] }),
};
