import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-context';
import { buildFileName, type ViewableFile } from '@/sync/viewable-file';

interface SharedPage extends Pick<ViewableFile, 'contentType'> {
  uri: string;
  baseName: string;
}

export function useShareAction(): Action<SharedPage> {
  const { sharing } = useSessionScope().device;
  return useAction(({ uri, baseName, contentType }: SharedPage) =>
    sharing.shareFile({ uri, contentType, fileName: buildFileName(baseName, contentType) }),
  );
}
