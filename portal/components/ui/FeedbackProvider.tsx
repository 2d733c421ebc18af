import { FeedbackContext, type DialogChoice, type Feedback, type ToastSeverity } from '@/hooks/useFeedback';
import { Check, CircleAlert } from 'lucide-react';
import { Toast } from 'radix-ui';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ChoiceDialog, type ChoiceDialogProps } from './ChoiceDialog';

const TOAST_DURATIONS_MS: Record<ToastSeverity, number> = { success: 4000, error: 10_000 };

interface ToastState {
  id: number;
  message: string;
  severity: ToastSeverity;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ChoiceDialogProps | null>(null);
  const [toast, setToast] = useState<ToastState | null>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      showDialog: (request) =>
        new Promise<DialogChoice>((resolve) => setDialog({ ...request, onChoose: resolve })).finally(() =>
          setDialog(null),
        ),
      showToast: (message, severity = 'success') =>
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, severity })),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog && <ChoiceDialog {...dialog} />}
      <Toast.Provider>
        {toast && (
          <Toast.Root
            key={toast.id}
            duration={TOAST_DURATIONS_MS[toast.severity]}
            onOpenChange={() => setToast(null)}
            className="navy-block flex gap-3 border border-outline px-4 py-3 font-medium"
          >
            {toast.severity === 'error' ? (
              <CircleAlert size={20} className="text-danger" />
            ) : (
              <Check size={20} className="text-gold" />
            )}
            <Toast.Description className="min-w-0">{toast.message}</Toast.Description>
          </Toast.Root>
        )}
        <Toast.Viewport className="fixed inset-x-4 top-3 z-50 mx-auto w-fit max-w-xl" />
      </Toast.Provider>
    </FeedbackContext>
  );
}
