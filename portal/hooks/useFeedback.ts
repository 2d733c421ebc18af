import { createContext, use } from 'react';

export interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  alternativeLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type DialogChoice = 'confirm' | 'alternative' | 'cancel';
export type ToastSeverity = 'success' | 'error';

export interface Feedback {
  showDialog: (request: DialogRequest) => Promise<DialogChoice>;
  showToast: (message: string, severity?: ToastSeverity) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider');
  return feedback;
}
