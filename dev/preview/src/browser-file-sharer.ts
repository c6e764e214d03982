import { ConnectionError } from '@waypost/mobile/api/request-errors';
import type { FileSharer, SharedFile } from '@waypost/mobile/services/file-sharer';

async function createObjectUrl({ source, mime }: SharedFile): Promise<string> {
  if (source.type === 'local') return source.uri;
  if (source.type === 'content')
    return URL.createObjectURL(new Blob([source.content.slice()], { type: mime }));

  const response = await fetch(source.url, { headers: source.headers }).catch(() => null);
  if (!response?.ok) throw new ConnectionError('Download failed');
  return URL.createObjectURL(await response.blob());
}

/** Saves the file as a browser download, in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile(file) {
    const href = await createObjectUrl(file);
    Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
  },
};
