import { useFeedback } from '@/hooks/useFeedback';
import { useBlocker } from '@tanstack/react-router';

interface UnsavedChangesGuard {
  /** For leaving without a navigation. Resolves true when the form may be discarded. */
  confirmDiscard: () => Promise<boolean>;
}

export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const { showDialog } = useFeedback();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasChanges) return true;
    const choice = await showDialog({
      title: 'Discard your changes?',
      message: 'What you typed here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    return choice === 'confirm';
  }

  useBlocker({ shouldBlockFn: async () => !(await confirmDiscard()), disabled: !hasChanges });
  return { confirmDiscard };
}
