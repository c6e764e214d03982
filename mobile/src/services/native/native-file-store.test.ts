import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { nativeFileStore } from './native-file-store';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const KEY = { id: 'photo-1', ownerId: 'maya' };
const OTHER_USER_KEY = { id: 'photo-2', ownerId: 'diego' };

async function saveCachedFile(key) {
  const cachedFile = new File(Paths.cache, 'picked.jpg');
  await cachedFile.write('content');
  await nativeFileStore.saveFile(key, cachedFile.uri);
}

afterEach(() => {
  Paths.document.list().forEach((entry) => entry.delete());
  jest.clearAllMocks();
});

test("moves a file into the user's part of the document directory", async () => {
  await saveCachedFile(KEY);
  expect(await nativeFileStore.findFileUri(KEY)).toBe(`${Paths.document.uri}media/maya/photo-1`);
  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

test("lists only the user's files", async () => {
  await saveCachedFile(KEY);
  await saveCachedFile(OTHER_USER_KEY);
  expect(await nativeFileStore.listFileIds('maya')).toEqual(['photo-1']);
});

test('lists no files for a user who never saved one', async () => {
  expect(await nativeFileStore.listFileIds('maya')).toEqual([]);
});

test('finds no URI for a deleted file', async () => {
  await saveCachedFile(KEY);
  await nativeFileStore.deleteFile(KEY);
  expect(await nativeFileStore.findFileUri(KEY)).toBeNull();
});

test('ignores the deletion of a missing file', async () => {
  await expect(nativeFileStore.deleteFile(KEY)).resolves.toBeUndefined();
});

test("keeps other users' files when it deletes all of one user", async () => {
  await saveCachedFile(KEY);
  await saveCachedFile(OTHER_USER_KEY);
  await nativeFileStore.deleteAllFiles('maya');
  expect(await nativeFileStore.listFileIds('maya')).toEqual([]);
  expect(await nativeFileStore.listFileIds('diego')).toEqual(['photo-2']);
});

test("clears the downloaded photos with a user's files", async () => {
  await nativeFileStore.deleteAllFiles('maya');
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('builds an upload part that has the type that Android requires', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await nativeFileStore.createUploadBody({
    uri: 'file:///photo-1',
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
  });
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///photo-1',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
