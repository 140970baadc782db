import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

/** A stretch of text that one font can print. */
export interface Run {
  font: Font;
  text: string;
}

const MISSING_GLYPH = '□';

function load(path: string): Font {
  const file = readFileSync(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}`),
  );
  return create(file) as Font;
}

// Shared by every document, because reading a font's tables takes far longer than laying out a page.
const REGULAR = load('inter/400Regular/Inter_400Regular.ttf');
const BOLD = load('inter/700Bold/Inter_700Bold.ttf');
const CHINESE_AND_JAPANESE = load(
  'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
);

/** pdfkit drops a character that its font lacks, so each one goes to a font that has it or becomes a visible box. */
export function splitIntoRuns(text: string, bold: boolean): Run[] {
  const preferred = bold ? BOLD : REGULAR;
  const runs: Run[] = [];
  for (const character of text) {
    const found = [preferred, CHINESE_AND_JAPANESE].find(font =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
    const next = found
      ? { font: found, text: character }
      : { font: preferred, text: MISSING_GLYPH };
    const last = runs.at(-1);
    if (last?.font === next.font) {
      last.text += next.text;
    } else {
      runs.push(next);
    }
  }
  return runs;
}
