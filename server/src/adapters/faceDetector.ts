import { extname } from 'node:path';
import { Piscina } from 'piscina';

// The worker has this module's extension: .ts in src/ and .js in dist/.
const WORKER_URL = new URL(`faceDetectorWorker${extname(import.meta.url)}`, import.meta.url);

export interface FaceDetector {
  /** `jpeg` is the output of `normalizePhoto`. */
  countFaces(jpeg: Buffer): Promise<number>;
}

/**
 * Detection is CPU-bound, so it runs in one worker thread, one photo at a time.
 * The idle thread does not keep the process alive.
 */
export function createFaceDetector(): FaceDetector {
  const pool = new Piscina<Uint8Array, number>({
    filename: WORKER_URL.href,
    minThreads: 1,
    maxThreads: 1,
  });
  return { countFaces: (jpeg) => pool.run(jpeg) };
}
