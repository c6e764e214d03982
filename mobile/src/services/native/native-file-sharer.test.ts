import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { ConnectionError } from '../../api/request-errors';
import { nativeFileSharer } from './native-file-sharer';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { fileName: 'report.csv', mime: 'text/csv', source: { type: 'content', content: 'a,b' } };
const DOWNLOAD_SOURCE = {
  type: 'download',
  url: 'https://api.example.com/report',
  headers: { Authorization: 'Bearer token' },
};

let sharedFiles;

beforeEach(() => {
  sharedFiles = [];
  Sharing.shareAsync.mockImplementation(async (uri, { mimeType }) => {
    sharedFiles.push({ uri, mimeType, content: new File(uri).textSync() });
  });
});

test('opens the share sheet once the file is written', async () => {
  await nativeFileSharer.shareFile(REPORT);
  expect(sharedFiles).toEqual([
    { uri: `${Paths.cache.uri}shared/report.csv`, mimeType: 'text/csv', content: 'a,b' },
  ]);
});

test('keeps a file whose name has a path inside the sharing directory', async () => {
  await nativeFileSharer.shareFile({ ...REPORT, fileName: '../../notes.csv' });
  expect(sharedFiles[0].uri).toBe(`${Paths.cache.uri}shared/notes.csv`);
});

test('shares a copy of a local file in place of an earlier file of that name', async () => {
  const localFile = new File(Paths.document, 'stored-file');
  await localFile.write('local');
  await nativeFileSharer.shareFile(REPORT);
  await nativeFileSharer.shareFile({ ...REPORT, source: { type: 'local', uri: localFile.uri } });
  expect(sharedFiles[1].content).toBe('local');
  expect(localFile.exists).toBe(true);
});

test('downloads with the headers of the source', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce((_url, file) => file.write('downloaded'));
  await nativeFileSharer.shareFile({ ...REPORT, source: DOWNLOAD_SOURCE });
  expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD_SOURCE.url, expect.any(File), {
    headers: DOWNLOAD_SOURCE.headers,
  });
});

test('reports a failed download as a connection error, and opens no share sheet', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Status 404'));
  await expect(nativeFileSharer.shareFile({ ...REPORT, source: DOWNLOAD_SOURCE })).rejects.toThrow(
    ConnectionError,
  );
  expect(sharedFiles).toEqual([]);
});
