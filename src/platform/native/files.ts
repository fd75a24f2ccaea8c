import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FileService } from '../types';

export const nativeFiles: FileService = {
  // The system's photo picker needs no permission.
  async pickGalleryPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ?? null;
  },

  // expo/fetch throws on React Native's `{ uri, name, type }` form part.
  createUploadPart: async (uri) => new File(uri),

  async storeFile(uri, fileName) {
    await new File(uri).copy(new File(Paths.document, fileName), { overwrite: true });
  },

  async getStoredFileUri(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.uri : null;
  },

  async deleteStoredFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
