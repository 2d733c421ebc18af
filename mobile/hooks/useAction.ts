import type { DialogContent } from '@/store/feedback-store';
import { useMutation } from '@tanstack/react-query';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';

interface ActionCallbacks {
  onSettled?: () => void;
}

export interface Action<Input = void> {
  runAction: (input: Input, callbacks?: ActionCallbacks) => void;
  isRunning: boolean;
  errorMessage: string | null;
}

/** An asynchronous user action with its progress and error. With `confirmation`, it asks first. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  confirmation?: DialogContent,
): Action<Input> {
  const { showDialog } = useFeedback();
  const { describeError } = useErrorMessage();
  const { mutate, isPending, error } = useMutation({ mutationFn: (input: Input) => perform(input) });

  async function runAction(input: Input, callbacks?: ActionCallbacks): Promise<void> {
    if (!confirmation || (await showDialog(confirmation)) === 'confirm') mutate(input, callbacks);
  }

  return {
    runAction: (input, callbacks) => void runAction(input, callbacks),
    isRunning: isPending,
    errorMessage: error && describeError(error),
  };
}
