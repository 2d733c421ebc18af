import { sanitizeFileName } from './file-name';
import type { SharingService } from './sharing-service';

/** Browsers read a download's URL asynchronously and signal no completion. */
const REVOKE_DELAY_MS = 60_000;

function startDownload(url: string, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = url;
  anchor.download = sanitizeFileName(fileName);
  anchor.click();
}

export function createSharingService(): SharingService {
  return {
    shareFile: async ({ uri, fileName }) => startDownload(uri, fileName),
    shareBytes: async ({ bytes, fileName, contentType }) => {
      const url = URL.createObjectURL(new Blob([bytes], { type: contentType }));
      startDownload(url, fileName);
      setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
    },
  };
}
