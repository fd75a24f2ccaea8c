import type { FileService } from '../../src/platform/types';
import { fakeDevice } from './fakeDevice';
import { getSamplePhoto } from './samplePhotos';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

export function setStoredFile(fileName: string, uri: string | undefined): void {
  fakeDevice.setState(({ storedFiles }) => ({ storedFiles: { ...storedFiles, [fileName]: uri } }));
}

export const fakeFiles: FileService = {
  pickGalleryPhoto: async () => getSamplePhoto('Document'),
  createUploadPart: fetchBlob,
  storeFile: async (uri, fileName) =>
    setStoredFile(fileName, await readAsDataUrl(await fetchBlob(uri))),
  getStoredFileUri: async (fileName) => fakeDevice.getState().storedFiles[fileName] ?? null,
  deleteStoredFile: async (fileName) => setStoredFile(fileName, undefined),
};
