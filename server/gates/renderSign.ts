import type { Direction } from '@liftlane/core/api/gates';
import { BRAND_RED } from '@liftlane/core/brand';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import QRCode from 'qrcode';
import {
  addBrandedPage,
  CONTENT_WIDTH,
  MARGIN,
  type Pdf,
  renderPdf,
  SECONDARY,
} from '../pdf/document';
import { writeText } from '../pdf/text';

interface Sign {
  payload: string;
  direction: Direction;
  gateName: string;
  garageName: string;
  helpPhone: string;
}

const STEPS: Record<Direction, string[]> = {
  entry: [
    'Open Liftlane and tap Scan',
    'Point your phone at this code',
    'Confirm, and the gate opens',
  ],
  exit: [
    'Open Liftlane and tap Scan',
    'Point your phone at this code',
    'Tap Pay, and the gate opens',
  ],
};

const CODE_TOP = 260;
const CODE_SIDE = 340;
const CENTRED = { x: MARGIN, width: CONTENT_WIDTH, align: 'center' } as const;

export function renderSign(sign: Sign): Promise<Buffer> {
  return renderPdf(`${sign.garageName}: ${sign.gateName}`, pdf => {
    addBrandedPage(pdf, 'Touchless parking');
    writeText(pdf, sign.direction.toUpperCase(), {
      ...CENTRED,
      y: 100,
      size: 64,
      bold: true,
    });
    // A long name gets smaller type, to keep it out of the blank border that scanners need.
    writeText(pdf, sign.garageName, {
      ...CENTRED,
      y: 182,
      size: sign.garageName.length > 40 ? 13 : 22,
      bold: true,
    });
    drawCode(pdf, sign.payload);
    STEPS[sign.direction].forEach((step, index) =>
      drawStep(pdf, index + 1, step),
    );

    const helpPhone = parsePhoneNumberWithError(
      sign.helpPhone,
    ).formatInternational();
    writeText(pdf, `Need help? Call ${helpPhone}`, {
      ...CENTRED,
      y: 756,
      size: 20,
      bold: true,
    });
    writeText(pdf, sign.gateName, {
      ...CENTRED,
      y: 788,
      size: 10,
      color: SECONDARY,
    });
  });
}

function drawCode(pdf: Pdf, payload: string): void {
  const { modules } = QRCode.create(payload, { errorCorrectionLevel: 'M' });
  const cell = CODE_SIDE / modules.size;
  const left = (pdf.page.width - CODE_SIDE) / 2;
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        pdf.rect(left + column * cell, CODE_TOP + row * cell, cell, cell);
      }
    }
  }
  pdf.fill('black');
}

function drawStep(pdf: Pdf, number: number, step: string): void {
  const x = (pdf.page.width - CODE_SIDE) / 2;
  const y = CODE_TOP + CODE_SIDE + number * 36;
  pdf.circle(x + 14, y + 13, 14).fill(BRAND_RED);
  writeText(pdf, String(number), {
    x,
    y: y + 3,
    width: 28,
    size: 16,
    bold: true,
    color: 'white',
    align: 'center',
  });
  writeText(pdf, step, { x: x + 42, y, width: CODE_SIDE, size: 20 });
}
