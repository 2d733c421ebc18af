import { usePalette } from '@/components/ui/PaletteScope';
import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PageViewProps } from './page-view-props';

export function PdfView({ uri, onDecodeError }: PageViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      style={{ flex: 1, backgroundColor: usePalette().page }}
      onError={onDecodeError}
    />
  );
}
