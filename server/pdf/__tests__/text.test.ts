import { expect, it } from 'vitest';
import { textOf } from '../../../tests/support/pdf';
import { renderPdf } from '../document';
import { writeText } from '../text';

const print = text =>
  renderPdf('Test', pdf =>
    writeText(pdf.addPage(), text, { x: 50, y: 50, width: 400, size: 12 }),
  );

it.each([
  ['Žoë Ångström', 'Zoe Angstrom'],
  ['АВСЕНКМОРТХ', 'ABCEHKMOPTX'],
  ['⼈⼭', '人山'],
])(
  'keeps text readable after a document whose letters share its shapes: %s',
  async (earlier, later) => {
    await print(earlier);
    expect(await textOf(await print(later))).toBe(later);
  },
);
