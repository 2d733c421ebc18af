import { useAction, type Action } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from 'react-i18next';

interface DeleteOptions {
  title: string;
  message: string;
  deleteRecord: () => Promise<void>;
}

export function useDeleteAction({ title, message, deleteRecord }: DeleteOptions): Action {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return useAction(
    async () => {
      await deleteRecord();
      showToast(t('common.deleted'));
    },
    { title, message, confirmLabel: t('common.delete'), isDestructive: true },
  );
}
