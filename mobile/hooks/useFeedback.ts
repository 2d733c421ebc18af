import { useAppRuntime } from '@/lib/app-runtime';
import type { FeedbackState } from '@/store/feedback-store';
import { useStore } from 'zustand';

export function useFeedback(): Pick<FeedbackState, 'showDialog' | 'showToast'> {
  return useAppRuntime().feedbackStore.getInitialState();
}

export function useFeedbackState(): FeedbackState {
  return useStore(useAppRuntime().feedbackStore);
}
