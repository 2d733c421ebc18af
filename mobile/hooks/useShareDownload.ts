import { useSessionScope } from '@/lib/session-context';
import type { DownloadedFile } from '@berthbook/client/http-client';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { useAction, type Action } from './useAction';

/** Fetches a file that the server makes and hands it to the share sheet. */
export function useShareDownload(
  fileName: string,
  downloadFile: (api: SeafarerApi) => Promise<DownloadedFile>,
): Action {
  const { api, device } = useSessionScope();
  return useAction(async () => device.sharing.shareBytes({ ...(await downloadFile(api)), fileName }));
}
