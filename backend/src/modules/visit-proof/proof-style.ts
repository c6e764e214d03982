import { createRequire } from 'node:module';

export type PdfDocument = PDFKit.PDFDocument;

// Lengths are in points, on an A4 page.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CORNER_RADIUS = 8;

export const COLORS = {
  text: '#0f172a',
  secondaryText: '#475569',
  accent: '#0e7490',
  darkAccent: '#0c4a6e',
  onAccent: '#ffffff',
  onAccentSecondary: '#cffafe',
  surface: '#f1f5f9',
  border: '#e2e8f0',
  success: '#065f46',
  warning: '#92400e',
};

function resolveFontPath(weightName: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`,
  );
}

const FONT_PATHS = {
  regular: resolveFontPath('400Regular'),
  semibold: resolveFontPath('600SemiBold'),
};

const TEXT_STYLES = {
  heading: { font: 'semibold', size: 24, color: COLORS.onAccent },
  subheading: { font: 'semibold', size: 11, color: COLORS.onAccentSecondary },
  title: { font: 'semibold', size: 17, color: COLORS.text },
  figure: { font: 'semibold', size: 15, color: COLORS.text },
  section: { font: 'semibold', size: 12, color: COLORS.accent },
  badge: { font: 'semibold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  label: { font: 'regular', size: 9.5, color: COLORS.secondaryText },
  caption: { font: 'regular', size: 8.5, color: COLORS.secondaryText },
} as const;

export function applyTextStyle(document: PdfDocument, styleName: keyof typeof TEXT_STYLES): PdfDocument {
  const { font, size, color } = TEXT_STYLES[styleName];
  return document.font(FONT_PATHS[font]).fontSize(size).fillColor(color);
}

export function drawDivider(document: PdfDocument, y: number): void {
  document
    .moveTo(MARGIN, y)
    .lineTo(PAGE_WIDTH - MARGIN, y)
    .lineWidth(0.75)
    .stroke(COLORS.border);
}
