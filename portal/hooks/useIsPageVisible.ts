import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsPageVisible(): boolean {
  // Despite its name, `focusManager` follows `document.visibilityState`.
  return useSyncExternalStore(subscribeToVisibility, () => focusManager.isFocused());
}

function subscribeToVisibility(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
