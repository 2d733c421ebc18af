import latin400 from '@fontsource/lexend/files/lexend-latin-400-normal.woff2';
import latin500 from '@fontsource/lexend/files/lexend-latin-500-normal.woff2';
import latin700 from '@fontsource/lexend/files/lexend-latin-700-normal.woff2';
import latinExt400 from '@fontsource/lexend/files/lexend-latin-ext-400-normal.woff2';
import latinExt500 from '@fontsource/lexend/files/lexend-latin-ext-500-normal.woff2';
import latinExt700 from '@fontsource/lexend/files/lexend-latin-ext-700-normal.woff2';
import vietnamese400 from '@fontsource/lexend/files/lexend-vietnamese-400-normal.woff2';
import vietnamese500 from '@fontsource/lexend/files/lexend-vietnamese-500-normal.woff2';
import vietnamese700 from '@fontsource/lexend/files/lexend-vietnamese-700-normal.woff2';
import unicodeRanges from '@fontsource/lexend/unicode.json';

/** Metro does not bundle the files that a stylesheet names. The browser downloads a face on first use. */
function registerSubset(unicodeRange: string, urlsByWeight: Record<number, string>): void {
  for (const [weight, url] of Object.entries(urlsByWeight)) {
    document.fonts.add(new FontFace('Lexend', `url("${url}")`, { weight, unicodeRange, display: 'swap' }));
  }
}

registerSubset(unicodeRanges.vietnamese, { 400: vietnamese400, 500: vietnamese500, 700: vietnamese700 });
registerSubset(unicodeRanges['latin-ext'], { 400: latinExt400, 500: latinExt500, 700: latinExt700 });
registerSubset(unicodeRanges.latin, { 400: latin400, 500: latin500, 700: latin700 });
