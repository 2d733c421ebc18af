import { useQuery } from '@tanstack/react-query';
import { toDataURL } from 'qrcode';

/** Large enough to print on a notice. */
const PIXELS_PER_MODULE = 24;

export function useQrCodeUrl(text: string): string | undefined {
  return useQuery({
    queryKey: ['qrCode', text],
    queryFn: () => toDataURL(text, { scale: PIXELS_PER_MODULE }),
    staleTime: 'static',
    refetchInterval: false,
  }).data;
}
