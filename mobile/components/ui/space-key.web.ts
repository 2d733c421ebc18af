import type { KeyboardEvent } from 'react';

/** react-native-web handles Space only for the button role, but checkboxes and radios need it too. */
export function createSpaceKeyProps(onActivate: () => void): object {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onActivate();
  }
  return { onKeyDown: handleKeyDown };
}
