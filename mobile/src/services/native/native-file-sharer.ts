import { sanitizeFileName } from '@waypost/domain/media';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { ConnectionError } from '../../api/request-errors';
import type { DownloadSource, FileSharer, SharedFileSource } from '../file-sharer';

export function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function downloadFile({ url, headers }: DownloadSource, file: File): Promise<void> {
  await File.downloadFileAsync(url, file, { headers }).catch((cause: unknown) => {
    throw new ConnectionError('Download failed', { cause });
  });
}

async function writeSource(source: SharedFileSource, file: File): Promise<void> {
  if (source.type === 'download') await downloadFile(source, file);
  else if (source.type === 'local') await new File(source.uri).copy(file);
  else await file.write(source.content);
}

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mime, source }) {
    const directory = getSharingDirectory();
    directory.create({ idempotent: true });
    // The file stays afterwards, because the receiving app can read it after the sheet has closed.
    const file = new File(directory, sanitizeFileName(fileName));
    if (file.exists) file.delete();

    await writeSource(source, file);
    await Sharing.shareAsync(file.uri, { mimeType: mime });
  },
};
