import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import type { UserContext } from '../../context';
import { openMedia } from '../media/media.service';
import { drawFooters, drawSummary } from './draw-frame';
import { drawRow, drawSectionTitle, splitIntoRows } from './draw-rows';
import type { ProofContent } from './proof-content';
import { MARGIN, PAGE_HEIGHT, PAGE_WIDTH, type PdfDocument } from './proof-style';

/** About 400 dpi at the printed size, which keeps the file small enough for e-mail. */
const PHOTO_EDGE_PX = 1000;
const BOTTOM_MARGIN = 52;

async function loadPhoto(context: UserContext, mediaId: string): Promise<Buffer> {
  const { stream } = await openMedia(context, mediaId, 'content');
  return sharp(await buffer(stream), { failOn: 'error', autoOrient: true })
    .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function* readPendingOutput(document: PdfDocument): Generator<Buffer> {
  const readChunk = (): Buffer | null => document.read() as Buffer | null;
  for (let chunk = readChunk(); chunk; chunk = readChunk()) yield chunk;
}

/**
 * Yields the bytes of the PDF. PDFKit ignores backpressure, so a row is drawn only after the output of the
 * previous one has been taken. Memory therefore holds the pages' text, and the photos of one row.
 */
export async function* renderProof(
  context: UserContext,
  content: ProofContent,
): AsyncGenerator<Buffer | string> {
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
    bufferPages: true,
    info: { Title: `Proof of visit #${content.taskNumber}`, Author: content.companyName, Creator: 'Waypost' },
  });
  drawSummary(document, content);

  for (const { title, entries } of content.sections) {
    for (const [index, row] of entries.flatMap(splitIntoRows).entries()) {
      if (index === 0) drawSectionTitle(document, title, row);
      await drawRow(document, row, (mediaId) => loadPhoto(context, mediaId));
      yield* readPendingOutput(document);
      // Text layout is synchronous, so other requests get a turn between rows.
      await setImmediate();
    }
  }

  drawFooters(document, content.footer);
  document.end();
  yield* document;
}
