import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

export type FontWeight = 'regular' | 'bold';

export interface FontRun {
  text: string;
  fontPath: string;
}

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

/** In order of preference. A font is read only for a character that the fonts before it lack. */
const FONT_PATHS = {
  regular: [
    resolvePackageFile('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
    resolvePackageFile('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  ],
  bold: [
    resolvePackageFile('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
    resolvePackageFile('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
  ],
} as const;
const OMITTABLE_CHARACTER_PATTERN =
  /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Default_Ignorable_Code_Point}\p{Cc}]/u;
const REPLACEMENT_CHARACTER = '\uFFFD';

const codePointsByFontPath = new Map<string, Set<number>>();

function hasGlyph(fontPath: string, character: string): boolean {
  let codePoints = codePointsByFontPath.get(fontPath);
  if (!codePoints) {
    const font = parseFont(readFileSync(fontPath));
    if (!('characterSet' in font)) throw new Error(`fontPath ${fontPath} is a font collection`);
    codePoints = new Set(font.characterSet);
    codePointsByFontPath.set(fontPath, codePoints);
  }
  return codePoints.has(character.codePointAt(0) ?? 0);
}

/** An emoji without a glyph is omitted. Any other such character is replaced, so that the gap is visible. */
function selectFont(character: string, weight: FontWeight): FontRun {
  const fontPath = FONT_PATHS[weight].find((path) => hasGlyph(path, character));
  if (fontPath) return { text: character, fontPath };
  const text = OMITTABLE_CHARACTER_PATTERN.test(character) ? '' : REPLACEMENT_CHARACTER;
  return { text, fontPath: FONT_PATHS[weight][0] };
}

/** pdfkit has no font fallback, so `text` is drawn as runs of one font each. */
export function splitIntoFontRuns(text: string, weight: FontWeight): FontRun[] {
  const runs: FontRun[] = [];
  for (const character of text.normalize('NFC')) {
    const run = selectFont(character, weight);
    const previousRun = runs.at(-1);
    if (previousRun?.fontPath === run.fontPath) previousRun.text += run.text;
    else if (run.text) runs.push(run);
  }
  return runs;
}
