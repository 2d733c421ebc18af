import { useFeedback } from '@/hooks/useFeedback';
import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before any navigation removes a screen that has unsaved changes. The returned function navigates
 * without asking, and does nothing once the screen is gone.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): (navigate: () => void) => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const [approvedExit, setApprovedExit] = useState<{ navigate?: () => void } | null>(null);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const result = await showDialog({
      title: t('form.unsavedTitle'),
      message: t('form.unsavedMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
    if (result !== 'confirm') return;
    setApprovedExit({});
    repeatNavigation();
  }

  usePreventRemove(hasChanges && !approvedExit, ({ repeat }) => void confirmDiscard(repeat));
  useEffect(() => approvedExit?.navigate?.(), [approvedExit]);
  return (navigate) => setApprovedExit({ navigate });
}
