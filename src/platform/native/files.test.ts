import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativeFiles } from './files';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function createTemporaryFile(content) {
  const file = new File(Paths.cache, `${content}.jpg`);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

it('uploads a file as a part whose bytes expo/fetch can read', async () => {
  const part = await nativeFiles.createUploadPart(createTemporaryFile('jpeg').uri);

  expect(Buffer.from(await part.bytes()).toString()).toBe('jpeg');
});

it('replaces a stored file of the same name', async () => {
  await nativeFiles.storeFile(createTemporaryFile('first').uri, 'proof.jpg');

  await nativeFiles.storeFile(createTemporaryFile('second').uri, 'proof.jpg');

  const storedFile = new File(await nativeFiles.getStoredFileUri('proof.jpg'));
  expect(await storedFile.text()).toBe('second');
});

it('has no URI for a deleted file', async () => {
  await nativeFiles.storeFile(createTemporaryFile('jpeg').uri, 'proof.jpg');

  await nativeFiles.deleteStoredFile('proof.jpg');

  expect(await nativeFiles.getStoredFileUri('proof.jpg')).toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(nativeFiles.deleteStoredFile('missing.jpg')).resolves.toBeUndefined();
});

it('returns no photo when the user cancels the gallery', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickGalleryPhoto()).toBeNull();
});
