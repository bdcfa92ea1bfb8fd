import type { SpecialistKind } from '../types/specialist';
import { createEntityModel } from './detection/entityModel';
import { loadSpecialist, type Specialist } from './detection/specialist';
import { createTypefaceLoader, type ExportRuntime, type TypefaceName } from './export/typefaces';
import { createGraphicsDetector } from './graphics/createGraphicsDetector';
import { createScanner } from './imaging/createScanner';
import type { Scanner } from './imaging/scanner';
import { createImporter, type ImporterDependencies } from './import/createImporter';
import type { Importer } from './import/importer';
import { createRecognizer } from './recognition/createRecognizer';
import { createGrayPageReader } from './recognition/grayPage';
import type { PageAnalyzers } from './redaction/analyzePage';
import type { InferenceRuntime } from './runtime/inference';

/** What differs between the phone, Node and the browser. */
export type EngineRuntime = ImporterDependencies & {
  inference: InferenceRuntime;
  readFontFile(name: TypefaceName): Promise<Uint8Array>;
};

export type Engine = ExportRuntime &
  Omit<PageAnalyzers, 'specialist'> & {
    importer: Importer;
    scanner: Scanner;
    loadSpecialist(kind: SpecialistKind, modelUri: string): Promise<Specialist>;
  };

/** Loads nothing: each model and the PDF engine load at first use. */
export function createEngine(runtime: EngineRuntime): Engine {
  const { skia, inference, readFontFile } = runtime;
  const readGrayPage = createGrayPageReader(inference);
  return {
    skia,
    loadTypeface: createTypefaceLoader(skia, readFontFile),
    importer: createImporter(runtime),
    scanner: createScanner(runtime),
    recognizer: createRecognizer({ ...runtime, readGrayPage }),
    graphicsDetector: createGraphicsDetector({ ...runtime, readGrayPage }),
    entityModel: createEntityModel(inference),
    loadSpecialist: (kind, modelUri) => loadSpecialist(inference, kind, modelUri),
  };
}
