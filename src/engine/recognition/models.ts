import { strFromU8 } from 'fflate';
import type { InferenceRuntime, ModelSession } from '../runtime/inference';
import { BLANK_CLASS, encodeText } from './alphabet';

/** export.py and image_graphs.py in training/recognition define the project's own models. */
export type RecognitionModels = {
  detector: ModelSession;
  cropper: ModelSession;
  reader: ModelSession;
  glyphMatcher: ModelSession;
  inkFinder: ModelSession;
  /** PP-OCRv4's line recognizer. */
  rereader: ModelSession;
  /** Pairs of a class of `rereader` and the same character's class of `reader`. */
  rereaderClasses: [number, number][];
};

function mapRereaderClasses(dictionary: string): [number, number][] {
  // PP-OCR puts the blank before its dictionary's characters, and the space after them.
  const characters = [...dictionary.replace(/\n$/, '').split('\n'), ' '];
  const pairs: [number, number][] = [[0, BLANK_CLASS]];
  characters.forEach((character, index) => {
    const classes = encodeText(character);
    if (classes?.length === 1) pairs.push([index + 1, classes[0]]);
  });
  return pairs;
}

/** Releases what it loaded when a load or `verifyModels` fails. */
export async function loadRecognitionModels(
  inference: InferenceRuntime,
  verifyModels: (models: RecognitionModels) => Promise<void>,
): Promise<RecognitionModels> {
  const sessions: ModelSession[] = [];
  const loadSession = async (assetPath: string): Promise<ModelSession> => {
    const session = await inference.loadBundledModel(assetPath);
    sessions.push(session);
    return session;
  };
  try {
    const dictionary = await inference.readBundledData('vendor/ppocr-dictionary.bin');
    const models = {
      detector: await loadSession('line-detector.onnx'),
      cropper: await loadSession('line-cropper.onnx'),
      reader: await loadSession('line-reader.onnx'),
      glyphMatcher: await loadSession('glyph-matcher.onnx'),
      inkFinder: await loadSession('ink-finder.onnx'),
      rereader: await loadSession('vendor/ppocr-recognizer.onnx'),
      rereaderClasses: mapRereaderClasses(strFromU8(dictionary)),
    };
    await verifyModels(models);
    return models;
  } catch (error) {
    await Promise.allSettled(sessions.map((session) => session.release()));
    throw error;
  }
}
