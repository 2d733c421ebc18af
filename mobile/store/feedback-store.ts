import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  /** A second way forward, between confirm and cancel. */
  alternativeLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type DialogResult = 'confirm' | 'alternative' | 'cancel';

export interface FeedbackState {
  dialog: (DialogContent & { closeDialog: (result: DialogResult) => void }) | null;
  toast: { message: string } | null;
  showDialog: (content: DialogContent) => Promise<DialogResult>;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => ({
    dialog: null,
    toast: null,
    showDialog: (content) =>
      new Promise((resolve) => {
        function closeDialog(result: DialogResult): void {
          set({ dialog: null });
          resolve(result);
        }
        get().dialog?.closeDialog('cancel');
        set({ dialog: { ...content, closeDialog } });
      }),
    showToast: (message) => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
