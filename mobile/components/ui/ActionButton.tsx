import type { Action } from '@/hooks/useAction';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';

export function ActionButton({
  action,
  ...buttonProps
}: ComponentProps<typeof Button> & { action: Action }): ReactElement {
  return (
    <>
      {action.errorMessage ? <Banner severity="error" message={action.errorMessage} /> : null}
      <Button {...buttonProps} isBusy={action.isRunning} onPress={() => action.runAction()} />
    </>
  );
}
