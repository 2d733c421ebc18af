import { PDFiumLibrary } from '@hyzyla/pdfium';

const pdfium = await PDFiumLibrary.init();

/** `text` is the page's text layer with its whitespace collapsed. `centerColor` has channels of 0 or 1. */
export async function readPdfPages(bytes: Uint8Array) {
  const document = await pdfium.loadDocument(bytes);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText().replace(/\s+/g, ' ');
    const { data, width, height } = await page.render({ scale: 0.1, render: 'bitmap', colorSpace: 'RGBA' });
    const offset = 4 * (Math.floor(height / 2) * width + Math.floor(width / 2));
    const centerColor = Array.from(data.subarray(offset, offset + 3), (value) => Math.round(value / 255));
    pages.push({ text, isLandscape: width > height, centerColor });
  }
  document.destroy();
  return pages;
}
