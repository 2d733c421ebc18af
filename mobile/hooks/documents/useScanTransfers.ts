import { useSetting } from '@/hooks/useSetting';
import { useSessionScope } from '@/lib/session-context';
import { MEBIBYTE } from '@berthbook/domain/limits';
import { useStore } from 'zustand';

interface ScanTransfers {
  isHeld: boolean;
  setIsHeld: (isHeld: boolean) => void;
  /** Uploads and downloads, rounded up to one decimal. */
  waitingMegabytes: number;
}

export function useScanTransfers(): ScanTransfers {
  const { session, outbox, fileCache } = useSessionScope();
  const [isHeld, setIsHeld] = useSetting('areScansHeld');
  const { entries } = useStore(outbox.entryStore);
  const { missingBytes } = useStore(fileCache.downloadStore);
  const uploadBytes = entries
    .flatMap((entry) => entry.unsentPages)
    .reduce((sum, page) => sum + page.byteSize, 0);
  const waitingBytes = uploadBytes + (session.isPersistent ? missingBytes : 0);
  return { isHeld, setIsHeld, waitingMegabytes: Math.ceil((10 * waitingBytes) / MEBIBYTE) / 10 };
}
