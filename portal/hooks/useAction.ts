import { getErrorMessage } from '@/lib/error-message';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback, type DialogRequest } from './useFeedback';

export interface Action<Input = void> {
  runAction: (input: Input) => Promise<void>;
  isBusy: boolean;
}

interface ActionOptions<Input> {
  sendRequest: (input: Input) => Promise<unknown>;
  /** The action runs without a dialog when this returns null. */
  getConfirmation?: (input: Input) => DialogRequest | null;
  successMessage?: string;
}

/** A write outside a form. Also refetches after a failure, since a refusal usually means stale data. */
export function useAction<Input = void>({
  sendRequest,
  getConfirmation,
  successMessage,
}: ActionOptions<Input>): Action<Input> {
  const queryClient = useQueryClient();
  const { showDialog, showToast } = useFeedback();
  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => successMessage && showToast(successMessage),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: () => queryClient.invalidateQueries(),
  });

  async function runAction(input: Input): Promise<void> {
    const confirmation = getConfirmation?.(input);
    if (confirmation && (await showDialog({ isDestructive: true, ...confirmation })) !== 'confirm') return;
    mutate(input);
  }

  return { runAction, isBusy: isPending };
}
