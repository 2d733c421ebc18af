import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { PageViewProps } from './page-view-props';

/** A picked file's blob is typed by its name, so a PDF named `.html` would run as a page of this origin. */
async function createPdfUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return URL.createObjectURL(new Blob([blob], { type: 'application/pdf' }));
}

export function PdfView({ uri, label, onDecodeError }: PageViewProps): ReactElement | null {
  const [pdfUrl, setPdfUrl] = useState<string | null>(null);
  const reportError = useEffectEvent(onDecodeError);

  useEffect(() => {
    const pendingUrl = createPdfUrl(uri);
    pendingUrl.then(setPdfUrl, () => reportError());
    return () => void pendingUrl.then(URL.revokeObjectURL, () => undefined);
  }, [uri]);

  return pdfUrl ? <iframe src={pdfUrl} title={label} className="flex-1 border-0" /> : null;
}
