import { useFeedback } from '@/hooks/useFeedback';
import { useBlocker } from '@tanstack/react-router';

export function useUnsavedChangesGuard(hasChanges: boolean): void {
  const { showDialog } = useFeedback();

  async function shouldBlockNavigation(): Promise<boolean> {
    const choice = await showDialog({
      title: 'Discard your changes?',
      message: 'What you typed on this page has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    return choice !== 'confirm';
  }

  useBlocker({ shouldBlockFn: shouldBlockNavigation, disabled: !hasChanges });
}
