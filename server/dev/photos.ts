import { readFile } from 'node:fs/promises';

/** The files are model-drawn illustrations of fictitious people and places. */
export function readSamplePhoto(name: string): Promise<Buffer<ArrayBuffer>> {
  return readFile(new URL(`photos/${name}.jpg`, import.meta.url));
}
