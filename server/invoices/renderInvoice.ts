import type { CreditNote, Invoice } from '@liftlane/core/api/invoices';
import { formatDuration } from '@liftlane/core/duration';
import { wallClock } from '@liftlane/core/localTime';
import { formatMoney } from '@liftlane/core/money';
import type { Totals } from '@liftlane/core/tax';
import dayjs from 'dayjs';
import {
  addBrandedPage,
  CONTENT_WIDTH,
  MARGIN,
  type Pdf,
  renderPdf,
  SECONDARY,
} from '../pdf/document';
import { writeText } from '../pdf/text';

type Fact = [label: string, value: string | null];

const LABEL_WIDTH = 110;
const AMOUNT_WIDTH = 150;

/** The invoice on one page, and a page for each of its credit notes. */
export function renderInvoice(invoice: Invoice): Promise<Buffer> {
  return renderPdf(`Invoice ${invoice.number}`, pdf => {
    drawInvoice(pdf, invoice);
    invoice.creditNotes.forEach(note => drawCreditNote(pdf, invoice, note));
  });
}

function drawInvoice(pdf: Pdf, invoice: Invoice): void {
  addBrandedPage(pdf, 'Invoice');
  drawFacts(pdf, [
    ['Invoice number', invoice.number],
    ['Date', formatDay(invoice.issuedOn)],
  ]);
  drawParties(pdf, invoice);
  drawFacts(pdf, [
    ['Garage', invoice.garageName],
    ['Entry', formatGarageTime(invoice, 'startedAt')],
    ['Exit', formatGarageTime(invoice, 'endedAt')],
    ['Duration', formatDuration(invoice.minutes)],
  ]);
  for (const { label, amountCents } of invoice.lines) {
    drawAmount(
      pdf,
      `Parking: ${label}`,
      formatMoney(amountCents, invoice.currency),
    );
  }
  drawRule(pdf);
  drawTotals(pdf, invoice, invoice, 'Total');
  drawFacts(pdf, [
    ['Paid with', invoice.cardLabel ?? 'Nothing to pay'],
    ['Transaction', invoice.providerTxnId],
  ]);
}

function drawCreditNote(pdf: Pdf, invoice: Invoice, note: CreditNote): void {
  addBrandedPage(pdf, 'Credit note');
  drawFacts(pdf, [
    ['Number', note.number],
    ['Date', formatDay(note.issuedOn)],
    ['For invoice', invoice.number],
  ]);
  drawParties(pdf, invoice);
  drawTotals(pdf, invoice, note, 'Refunded');
  drawFacts(pdf, [['Refunded to', invoice.cardLabel]]);
}

function drawParties(pdf: Pdf, { seller, driverName, plate }: Invoice): void {
  drawFacts(pdf, [
    ['Seller', seller.name],
    ['Address', seller.address],
    ['Tax ID', seller.taxId],
  ]);
  drawFacts(pdf, [
    ['Driver', driverName],
    ['Plate', plate],
  ]);
}

function drawTotals(
  pdf: Pdf,
  { currency, taxPercent, taxIncluded }: Invoice,
  totals: Totals,
  totalLabel: string,
): void {
  drawAmount(
    pdf,
    'Subtotal before tax',
    formatMoney(totals.subtotalCents, currency),
  );
  drawAmount(
    pdf,
    `Tax ${taxPercent}%${taxIncluded ? ', included in the rates' : ''}`,
    formatMoney(totals.taxCents, currency),
  );
  drawAmount(
    pdf,
    `${totalLabel} (${currency})`,
    formatMoney(totals.totalCents, currency),
    { size: 15, bold: true },
  );
  drawRule(pdf);
}

function drawFacts(pdf: Pdf, facts: Fact[]): void {
  for (const [label, value] of facts) {
    if (value) {
      const { y } = pdf;
      writeText(pdf, label, {
        x: MARGIN,
        y,
        width: LABEL_WIDTH,
        size: 11,
        color: SECONDARY,
      });
      writeText(pdf, value, {
        x: MARGIN + LABEL_WIDTH,
        y,
        width: CONTENT_WIDTH - LABEL_WIDTH,
        size: 11,
      });
      pdf.y += 3;
    }
  }
  drawRule(pdf);
}

function drawAmount(
  pdf: Pdf,
  label: string,
  amount: string,
  style = { size: 11, bold: false },
): void {
  const { y } = pdf;
  writeText(pdf, label, {
    ...style,
    x: MARGIN,
    y,
    width: CONTENT_WIDTH - AMOUNT_WIDTH,
  });
  writeText(pdf, amount, {
    ...style,
    x: MARGIN,
    y,
    width: CONTENT_WIDTH,
    align: 'right',
  });
  pdf.y += 3;
}

function drawRule(pdf: Pdf): void {
  const y = pdf.y + 7;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .stroke('#E5E7EB');
  pdf.y = y + 10;
}

function formatDay(day: string): string {
  return dayjs(day).format('D MMM YYYY');
}

function formatGarageTime(
  invoice: Invoice,
  moment: 'startedAt' | 'endedAt',
): string {
  const time = wallClock(invoice[moment], invoice.utcOffsetMinutes[moment]);
  return `${time.format('D MMM YYYY, HH:mm')} (${invoice.timezone})`;
}
