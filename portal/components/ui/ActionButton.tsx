import type { Action } from '@/hooks/useAction';
import type { MouseEvent, ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

type ActionButtonProps<Input> = ButtonProps & { action: Action<Input>; input: NoInfer<Input> };

export function ActionButton<Input>({
  action,
  input,
  ...buttonProps
}: ActionButtonProps<Input>): ReactElement {
  function handleClick({ detail: clickCount }: MouseEvent): void {
    // The second click of a double click can hit the row that replaced the one just decided.
    if (clickCount <= 1) void action.runAction(input);
  }

  return <Button isCompact {...buttonProps} isBusy={action.isBusy} onClick={handleClick} />;
}
