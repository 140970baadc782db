import { buffer } from 'node:stream/consumers';
import { BRAND_RED, MARK_PATH, MARK_SIZE } from '@liftlane/core/brand';
import PDFDocument from 'pdfkit';
import { writeText } from './text';

export type Pdf = PDFKit.PDFDocument;

const A4_WIDTH = 595.28;
const BAND_HEIGHT = 88;
const MARK_SIDE = 52;

export const MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;
export const SECONDARY = '#4B5563';

export function renderPdf(
  title: string,
  draw: (pdf: Pdf) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { Title: title, Creator: 'Liftlane' },
  });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** Starts a page under the red band, and leaves `pdf.y` below that. */
export function addBrandedPage(pdf: Pdf, heading: string): void {
  pdf.addPage({ size: 'A4', margin: 0 });
  pdf.rect(0, 0, A4_WIDTH, BAND_HEIGHT).fill(BRAND_RED);
  pdf
    .save()
    .translate(MARGIN - 8, 18)
    .scale(MARK_SIDE / MARK_SIZE)
    .path(MARK_PATH)
    .fill('white', 'even-odd')
    .restore();
  const onBand = { width: CONTENT_WIDTH, color: 'white' };
  writeText(pdf, 'Liftlane', {
    ...onBand,
    x: MARGIN + 46,
    y: 29,
    size: 24,
    bold: true,
  });
  writeText(pdf, heading, {
    ...onBand,
    x: MARGIN,
    y: 35,
    size: 18,
    align: 'right',
  });
  pdf.y = BAND_HEIGHT + 28;
}
