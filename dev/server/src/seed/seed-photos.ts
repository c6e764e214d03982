import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { UserContext } from '@waypost/backend/context';
import { reserveMedia, uploadMediaContent } from '@waypost/backend/modules/media/media.service';
import sharp from 'sharp';
import { drawSitePhoto, type PhotoName } from './site-photos';

const jpegsByName = new Map<PhotoName, Buffer>();

async function renderJpeg(name: PhotoName): Promise<Buffer> {
  const jpeg =
    jpegsByName.get(name) ??
    (await sharp(Buffer.from(drawSitePhoto(name)))
      .jpeg()
      .toBuffer());
  jpegsByName.set(name, jpeg);
  return jpeg;
}

/** Uploads the named photos as the context's user, and returns their ids. */
export async function seedPhotos(context: UserContext, photoNames: PhotoName[] = []): Promise<string[]> {
  const mediaIds: string[] = [];
  for (const name of photoNames) {
    const jpeg = await renderJpeg(name);
    const { media } = await reserveMedia(context, {
      clientId: randomUUID(),
      kind: 'photo',
      mime: 'image/jpeg',
      sizeBytes: jpeg.length,
      fileName: 'photo.jpg',
    });
    await uploadMediaContent(context, media.id, () =>
      context.mediaStorage.writeTemporaryFile(Readable.from(jpeg)),
    );
    mediaIds.push(media.id);
  }
  return mediaIds;
}
