import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export interface Typeface {
  file: Buffer;
  font: Font;
}

/** A stretch of text that one typeface can print. */
export interface Run {
  typeface: Typeface;
  text: string;
}

const MISSING_GLYPH = '□';

function load(path: string): Typeface {
  const file = readFileSync(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}`),
  );
  return { file, font: create(file) as Font };
}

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
    const found = [preferred, CHINESE_AND_JAPANESE].find(({ font }) =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
    const next = found
      ? { typeface: found, text: character }
      : { typeface: preferred, text: MISSING_GLYPH };
    const last = runs.at(-1);
    if (last?.typeface === next.typeface) {
      last.text += next.text;
    } else {
      runs.push(next);
    }
  }
  return runs;
}
