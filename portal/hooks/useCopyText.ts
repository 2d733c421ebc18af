import { useFeedback } from './useFeedback';

export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { showToast } = useFeedback();
  return async (text, successMessage) => {
    try {
      await navigator.clipboard.writeText(text);
      showToast(successMessage);
    } catch {
      showToast('Your browser did not allow copying. Select the text and copy it yourself.', 'error');
    }
  };
}
