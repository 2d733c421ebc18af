/** The argument of each function that `decoder-worker.js` exports. */
export interface DecoderTasks {
  decodeHeic: { filePath: string; maxPixels: number };
  renderFirstPdfPage: { filePath: string; edgePixels: number };
}

export interface RgbaBitmap {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}
