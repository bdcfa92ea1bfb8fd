// Copies the weights of face-api.js's Tiny Face Detector (MIT) into the app's assets.
import { cp } from 'node:fs/promises';

await cp(
  new URL(import.meta.resolve('@vladmandic/face-api/model/tiny_face_detector_model.bin')),
  new URL('../assets/models/vendor/face-weights.bin', import.meta.url),
);
