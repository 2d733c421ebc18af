import type { Action } from '@/hooks/useAction';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

type ActionButtonProps<Input> = ButtonProps & { action: Action<Input>; input: NoInfer<Input> };

export function ActionButton<Input>({
  action,
  input,
  ...buttonProps
}: ActionButtonProps<Input>): ReactElement {
  return <Button isCompact {...buttonProps} isBusy={action.isBusy} onClick={() => action.runAction(input)} />;
}
