import type { KeyboardEvent } from 'react';
import type { Nudge } from './nudge';

export function createNudgeProps(nudges: Nudge[]): object {
  function handleKeyDown(event: KeyboardEvent): void {
    const nudge = nudges.find(({ key }) => key === event.key);
    if (!nudge) return;
    event.preventDefault();
    nudge.onActivate();
  }
  return { 'aria-keyshortcuts': nudges.map(({ key }) => key).join(' '), onKeyDown: handleKeyDown };
}
