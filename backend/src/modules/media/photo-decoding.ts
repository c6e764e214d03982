import { createValidationError } from '@waypost/domain/errors';
import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import sharp from 'sharp';

export const THUMBNAIL_MIME = 'image/jpeg';
const THUMBNAIL_EDGE_PX = 480;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

// Each upload is read once, and the cache would keep its file open.
sharp.cache(false);

interface DecodedPhoto {
  /** The type of the content, whatever the client declared. */
  mime: string;
  thumbnail: Buffer;
}

function throwInvalidPhotoError(): never {
  throw createValidationError(
    MEDIA_FIELD_NAME,
    'must be a complete JPEG, PNG or WebP image when kind is photo',
  );
}

export async function decodePhoto(filePath: string): Promise<DecodedPhoto> {
  // The pixel limit is checked below, from the header, so that the error can name the dimensions.
  const image = sharp(filePath, { failOn: 'error', autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidPhotoError);
  if (!PHOTO_FORMATS.includes(format)) throwInvalidPhotoError();
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw createValidationError(
      MEDIA_FIELD_NAME,
      `must have at most ${MAX_PHOTO_PIXEL_COUNT} pixels, received ${width} × ${height}`,
    );
  }

  const thumbnail = await image
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhotoError);
  return { mime: `image/${format}`, thumbnail };
}
