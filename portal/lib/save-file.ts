import type { DownloadedFile } from '@berthbook/client/http-client';

/** A browser may read the object URL only after the user has confirmed the download. */
const REVOKE_DELAY_MS = 60_000;

export function saveFile({ bytes, contentType }: DownloadedFile, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
