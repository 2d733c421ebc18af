import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { navigateBack } from '@/lib/navigation';
import { useSessionScope } from '@/lib/session-context';
import type { UploadSource } from '@berthbook/client/upload-form';
import type { DateOrder, ImportPreview } from '@berthbook/domain/schemas/assignment-import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface AssignmentImport {
  preview: ImportPreview | null;
  pickAction: Action;
  dateOrderAction: Action<DateOrder>;
  saveAction: Action;
}

export function useAssignmentImport(): AssignmentImport {
  const { t } = useTranslation();
  const { api, device, queryClient, queries } = useSessionScope();
  const { showToast } = useFeedback();
  const [upload, setUpload] = useState<{ file: UploadSource; preview: ImportPreview } | null>(null);

  async function previewFile(file: UploadSource, dateOrder?: DateOrder): Promise<void> {
    setUpload({ file, preview: await api.previewImport(file, dateOrder) });
  }

  return {
    preview: upload?.preview ?? null,
    pickAction: useAction(async () => {
      const [uri] = await device.media.pickFiles('files', { allowsMultiple: false });
      if (!uri) return;
      setUpload(null);
      await previewFile(
        await device.media.openUploadSource({ uri, contentType: 'application/octet-stream' }),
      );
    }),
    dateOrderAction: useAction(async (dateOrder: DateOrder) => upload && previewFile(upload.file, dateOrder)),
    saveAction: useAction(async () => {
      const { createdCount } = await api.importAssignments(upload?.preview.rows ?? []);
      void queryClient.invalidateQueries({ queryKey: queries.assignments.queryKey });
      showToast(t('spreadsheet.imported', { total: createdCount }));
      navigateBack('/assignments');
    }),
  };
}
