import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MARK } from '../src/mark';
import { PALETTES } from '../src/palettes';

const OUTPUT_DIRECTORY = new URL('../assets/', import.meta.url);

function buildMarkSvg(background: string, padding: number): string {
  const size = MARK.viewBoxSize + 2 * padding;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-padding} ${-padding} ${size} ${size}">
  <rect x="${-padding}" y="${-padding}" width="${size}" height="${size}" fill="${background}"/>
  <path d="${MARK.path}" fill="none" stroke="${PALETTES.light.gold}" stroke-width="${MARK.strokeWidth}"/>
</svg>\n`;
}

async function writePng(fileName: string, svg: string, size: number): Promise<void> {
  const png = await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toBuffer();
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), png);
}

const markOnNavy = buildMarkSvg(PALETTES.light.navy, 0);
await writeFile(new URL('mark.svg', OUTPUT_DIRECTORY), markOnNavy);
await writePng('favicon.png', markOnNavy, 48);
await writePng('icon.png', buildMarkSvg(PALETTES.light.navy, 2), 1024);
// Android masks an adaptive icon down to its central two thirds.
await writePng('icon-foreground.png', buildMarkSvg('none', 14), 1024);
