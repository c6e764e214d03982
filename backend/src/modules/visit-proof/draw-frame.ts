// The parts of the proof around its sections: the top of the first page, and the footers.
import type { ProofContent, ProofFigure, ProofOutcome } from './proof-content';
import {
  applyTextStyle,
  COLORS,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  drawDivider,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type PdfDocument,
} from './proof-style';

const BANNER_PADDING = 32;
const BADGE = { width: 108, height: 26 };
const FIGURE = { height: 66, gap: 8, padding: 11 };
const FOOTER_TOP = PAGE_HEIGHT - 44;

const OUTCOME_BADGES: Record<ProofOutcome, { label: string; color: string }> = {
  completed: { label: 'Completed', color: COLORS.success },
  failed: { label: 'Not completed', color: COLORS.warning },
  cancelled: { label: 'Cancelled', color: COLORS.secondaryText },
  unfinished: { label: 'Still open', color: COLORS.secondaryText },
};

function drawOutcomeBadge(document: PdfDocument, outcome: ProofOutcome, top: number): void {
  const { label, color } = OUTCOME_BADGES[outcome];
  const left = PAGE_WIDTH - MARGIN - BADGE.width;
  document.roundedRect(left, top, BADGE.width, BADGE.height, BADGE.height / 2).fill(COLORS.onAccent);
  applyTextStyle(document, 'badge').fillColor(color);
  const textTop = top + (BADGE.height - document.currentLineHeight()) / 2;
  document.text(label, left, textTop, { width: BADGE.width, align: 'center' });
}

/** Returns the banner's height, which grows with the company's name. */
function drawBanner(document: PdfDocument, { companyName, outcome }: ProofContent): number {
  const textOptions = { width: CONTENT_WIDTH - BADGE.width - 16, lineGap: 2 };
  const nameHeight = applyTextStyle(document, 'subheading').heightOfString(companyName, textOptions);
  const height = 2 * BANNER_PADDING + nameHeight + applyTextStyle(document, 'heading').currentLineHeight();
  const gradient = document
    .linearGradient(0, 0, PAGE_WIDTH, height)
    .stop(0, COLORS.accent)
    .stop(1, COLORS.darkAccent);

  document.rect(0, 0, PAGE_WIDTH, height).fill(gradient);
  applyTextStyle(document, 'subheading').text(companyName, MARGIN, BANNER_PADDING, textOptions);
  applyTextStyle(document, 'heading').text('Proof of visit');
  drawOutcomeBadge(document, outcome, (height - BADGE.height) / 2);
  return height;
}

function drawFigures(document: PdfDocument, figures: ProofFigure[], top: number): void {
  const width = (CONTENT_WIDTH + FIGURE.gap) / figures.length - FIGURE.gap;
  const textOptions = { width: width - FIGURE.padding, lineGap: 2.5 };
  for (const [index, { label, value, caption }] of figures.entries()) {
    const left = MARGIN + index * (width + FIGURE.gap);
    document.roundedRect(left, top, width, FIGURE.height, CORNER_RADIUS).fill(COLORS.surface);
    applyTextStyle(document, 'caption').text(label, left + FIGURE.padding, top + FIGURE.padding, textOptions);
    applyTextStyle(document, 'figure').text(value, textOptions);
    applyTextStyle(document, 'caption').text(caption, textOptions);
  }
  document.y = top + FIGURE.height;
}

export function drawSummary(document: PdfDocument, content: ProofContent): void {
  const bannerHeight = drawBanner(document, content);
  applyTextStyle(document, 'label').text(`Task #${content.taskNumber}`, MARGIN, bannerHeight + 22, {
    lineGap: 2,
  });
  applyTextStyle(document, 'title').text(content.taskTitle);
  drawFigures(document, content.figures, document.y + 14);
}

/** Call last, when the page count is known. */
export function drawFooters(document: PdfDocument, footer: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    drawDivider(document, FOOTER_TOP);
    const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
    const pageLabelLeft = PAGE_WIDTH - MARGIN - applyTextStyle(document, 'caption').widthOfString(pageLabel);
    // Text that may wrap would start a new page here, below the bottom margin.
    document.text(footer, MARGIN, FOOTER_TOP + 8, { lineBreak: false });
    document.text(pageLabel, pageLabelLeft, FOOTER_TOP + 8, { lineBreak: false });
  }
}
