import type { DialogContent } from '@/store/feedback-store';
import { useMutation } from '@tanstack/react-query';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';

export interface Action<Input = void> {
  runAction: (input: Input) => void;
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

  async function confirmAndRun(input: Input, content: DialogContent): Promise<void> {
    if ((await showDialog(content)) === 'confirm') mutate(input);
  }

  return {
    runAction: (input) => (confirmation ? void confirmAndRun(input, confirmation) : mutate(input)),
    isRunning: isPending,
    errorMessage: error && describeError(error),
  };
}
