import { createEntityModel, type EntityModel } from '../../src/engine/detection/entityModel';
import { createTypefaceLoader, type ExportRuntime } from '../../src/engine/export/typefaces';
import { createImporter } from '../../src/engine/import/createImporter';
import type { Importer } from '../../src/engine/import/importer';
import type { PdfRasterizer } from '../../src/engine/import/pdfRasterizer';
import { createRecognizer } from '../../src/engine/recognition/createRecognizer';
import type { Recognizer } from '../../src/engine/recognition/recognizer';
import type { InferenceRuntime } from '../../src/engine/runtime/inference';
import { readNodeFontFile } from './nodeFonts';
import { nodeInference } from './nodeInference';
import { createNodePdfRasterizer } from './nodePdfRasterizer';
import { loadNodeSkia } from './nodeSkia';

export type NodeEngine = ExportRuntime & {
  inference: InferenceRuntime;
  pdfRasterizer: PdfRasterizer;
  importer: Importer;
  recognizer: Recognizer;
  entityModel: EntityModel;
};

/** The app's engine on Node's builds of Skia, ONNX Runtime and PDFium. */
export async function createNodeEngine(): Promise<NodeEngine> {
  const skia = await loadNodeSkia();
  const inference = nodeInference;
  const pdfRasterizer = createNodePdfRasterizer(skia);
  return {
    skia,
    inference,
    pdfRasterizer,
    importer: createImporter({ skia, pdfRasterizer }),
    recognizer: createRecognizer({ skia, inference }),
    entityModel: createEntityModel(inference),
    loadTypeface: createTypefaceLoader(skia, readNodeFontFile),
  };
}
