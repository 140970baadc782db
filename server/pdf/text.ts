import { type Run, splitIntoRuns } from './fonts';

interface TextBox {
  x: number;
  y: number;
  width: number;
  size: number;
  bold?: boolean;
  color?: string;
  align?: keyof typeof SPACE_BEFORE;
}

const LINE_HEIGHT = 1.35;
const SPACE_BEFORE = { left: 0, center: 0.5, right: 1 };

/** Wraps and aligns text that mixes fonts, which pdfkit cannot. Leaves `pdf.y` below all that is written. */
export function writeText(
  pdf: PDFKit.PDFDocument,
  text: string,
  box: TextBox,
): void {
  const { size, bold = false, color = '#111111', align = 'left' } = box;
  pdf.fontSize(size).fillColor(color);
  // pdfkit takes a parsed font, though its types do not say so yet.
  const inFont = ({ font }: Run): PDFKit.PDFDocument =>
    pdf.font(font as unknown as Buffer);
  const widthOf = (part: string): number =>
    splitIntoRuns(part, bold).reduce(
      (sum, run) => sum + inFont(run).widthOfString(run.text),
      0,
    );

  const lowestSoFar = pdf.y;
  let { y } = box;
  for (const line of wrap(text, part => widthOf(part) <= box.width)) {
    let x = box.x + (box.width - widthOf(line)) * SPACE_BEFORE[align];
    for (const run of splitIntoRuns(line, bold)) {
      inFont(run).text(run.text, x, y + size, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += pdf.widthOfString(run.text);
    }
    y += size * LINE_HEIGHT;
  }
  pdf.y = Math.max(y, lowestSoFar);
}

/** Breaks at the last space that fits, or anywhere in a script that has none. */
function wrap(text: string, fits: (line: string) => boolean): string[] {
  if (fits(text)) {
    return [text];
  }
  let line = '';
  for (const character of text) {
    if (line && !fits(line + character)) {
      break;
    }
    line += character;
  }
  const end = line.includes(' ') ? line.lastIndexOf(' ') : line.length;
  return [text.slice(0, end), ...wrap(text.slice(end).trimStart(), fits)];
}
