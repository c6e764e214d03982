// A section is a table of rows, each with its label on the left and its value on the right.
import { splitIntoChunks } from '@waypost/domain/collections';
import { SIGNATURE_HEIGHT, SIGNATURE_STROKE_WIDTH, SIGNATURE_WIDTH } from '@waypost/domain/signature';
import type { ProofEntry } from './proof-content';
import {
  applyTextStyle,
  COLORS,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  drawDivider,
  MARGIN,
  type PdfDocument,
} from './proof-style';

const VALUE_WIDTH = 360;
const VALUE_LEFT = MARGIN + CONTENT_WIDTH - VALUE_WIDTH;
const VALUE_OPTIONS = { width: VALUE_WIDTH, lineGap: 2 };
const LABEL_OPTIONS = { width: CONTENT_WIDTH - VALUE_WIDTH - 12, lineGap: 2 };
const ROW_PADDING = 6;
const SECTION_GAP = 20;
/** A taller text starts on the current page and continues on the next, instead of leaving a gap. */
const MAX_UNBROKEN_TEXT_HEIGHT = 90;

const PHOTOS_PER_ROW = 2;
const PHOTO_GAP = 6;
const PHOTO_WIDTH = (VALUE_WIDTH + PHOTO_GAP) / PHOTOS_PER_ROW - PHOTO_GAP;
const PHOTO_HEIGHT = (PHOTO_WIDTH * 3) / 4;
const SIGNATURE_SCALE = PHOTO_WIDTH / SIGNATURE_WIDTH;

/** Resolves with a JPEG. */
type PhotoLoader = (mediaId: string) => Promise<Buffer>;

/** Photos that do not fit in one row continue in rows without a label. */
export function splitIntoRows(entry: ProofEntry): ProofEntry[] {
  // Inter has no glyph for the tabs and carriage returns of pasted text.
  if (entry.type === 'text') return [{ ...entry, text: entry.text.replace(/[\t\r]/g, ' ') }];
  if (entry.type === 'signature') return [entry];
  return splitIntoChunks(entry.mediaIds, PHOTOS_PER_ROW).map((mediaIds, index) => ({
    type: 'photos',
    label: index === 0 ? entry.label : '',
    mediaIds,
  }));
}

function measureValueHeight(document: PdfDocument, row: ProofEntry): number {
  if (row.type === 'photos') return PHOTO_HEIGHT;
  if (row.type === 'signature') return SIGNATURE_HEIGHT * SIGNATURE_SCALE;
  const textHeight = applyTextStyle(document, 'body').heightOfString(row.text, VALUE_OPTIONS);
  return Math.min(textHeight, MAX_UNBROKEN_TEXT_HEIGHT);
}

/** The height of the part of `row` that must be on one page. */
function measureRowHeight(document: PdfDocument, row: ProofEntry): number {
  const labelHeight = applyTextStyle(document, 'label').heightOfString(row.label, LABEL_OPTIONS);
  return Math.max(labelHeight, measureValueHeight(document, row));
}

function reserveHeight(document: PdfDocument, height: number): void {
  if (document.y + height + 2 * ROW_PADDING > document.page.maxY()) document.addPage();
}

function drawSignature(document: PdfDocument, path: string, top: number): void {
  document
    .roundedRect(VALUE_LEFT, top, PHOTO_WIDTH, SIGNATURE_HEIGHT * SIGNATURE_SCALE, CORNER_RADIUS)
    .fill(COLORS.surface);
  document.save().translate(VALUE_LEFT, top).scale(SIGNATURE_SCALE);
  document.lineWidth(SIGNATURE_STROKE_WIDTH).lineCap('round').lineJoin('round');
  document.path(path).stroke(COLORS.text).restore();
}

/** Fits each photo into its frame without cropping, because any part of it may be evidence. */
function drawPhotos(document: PdfDocument, photos: Buffer[], top: number): void {
  for (const [index, photo] of photos.entries()) {
    const left = VALUE_LEFT + index * (PHOTO_WIDTH + PHOTO_GAP);
    document.save().roundedRect(left, top, PHOTO_WIDTH, PHOTO_HEIGHT, CORNER_RADIUS).clip();
    document.rect(left, top, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.surface);
    document.image(photo, left, top, { fit: [PHOTO_WIDTH, PHOTO_HEIGHT], align: 'center', valign: 'center' });
    document.restore();
  }
}

/** Keeps the title on the page of `firstRow`. */
export function drawSectionTitle(document: PdfDocument, title: string, firstRow: ProofEntry): void {
  const titleOptions = { width: CONTENT_WIDTH };
  const titleHeight = applyTextStyle(document, 'section').heightOfString(title, titleOptions) + ROW_PADDING;
  document.y += SECTION_GAP;
  reserveHeight(document, titleHeight + measureRowHeight(document, firstRow));
  applyTextStyle(document, 'section').text(title, MARGIN, document.y, titleOptions);
  document.y += ROW_PADDING;
}

export async function drawRow(document: PdfDocument, row: ProofEntry, loadPhoto: PhotoLoader): Promise<void> {
  const height = measureRowHeight(document, row);
  reserveHeight(document, height);
  if (row.label) {
    drawDivider(document, document.y);
    document.y += ROW_PADDING + 1;
  }

  const { y: top, page: firstPage } = document;
  applyTextStyle(document, 'label').text(row.label, MARGIN, top, LABEL_OPTIONS);
  if (row.type === 'photos') drawPhotos(document, await Promise.all(row.mediaIds.map(loadPhoto)), top);
  else if (row.type === 'signature') drawSignature(document, row.path, top);
  else applyTextStyle(document, 'body').text(row.text, VALUE_LEFT, top, VALUE_OPTIONS);

  const bottom = document.page === firstPage ? Math.max(document.y, top + height) : document.y;
  document.y = bottom + ROW_PADDING;
}
