import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import type { FileStore } from '@waypost/mobile/services/file-store';

function getCacheName(ownerId: string): string {
  return `media-${ownerId}`;
}

function openCache(ownerId: string): Promise<Cache> {
  return caches.open(getCacheName(ownerId));
}

async function readBlob(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}

/** Keeps files in Cache Storage, so that they survive a reload as a phone's files survive a restart. */
export const browserFileStore: FileStore = {
  async saveFile({ id, ownerId }, sourceUri) {
    const cache = await openCache(ownerId);
    await cache.put(`/${id}`, new Response(await readBlob(sourceUri)));
  },

  async findFileUri({ id, ownerId }) {
    const response = await caches.match(`/${id}`, { cacheName: getCacheName(ownerId) });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async listFileIds(ownerId) {
    const cache = await openCache(ownerId);
    const requests = await cache.keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async deleteFile({ id, ownerId }) {
    const cache = await openCache(ownerId);
    await cache.delete(`/${id}`);
  },

  async deleteAllFiles(ownerId) {
    await caches.delete(getCacheName(ownerId));
  },

  async createUploadBody({ uri, fileName, mime }) {
    const body = new FormData();
    body.append(MEDIA_FIELD_NAME, new File([await readBlob(uri)], fileName, { type: mime }));
    return body;
  },
};
