import { Dialog } from 'radix-ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

interface ModalProps {
  title: string;
  description: string;
  onClose: () => void;
  headerActions?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Modal({
  title,
  description,
  onClose,
  headerActions,
  className,
  children,
}: ModalProps): ReactElement {
  // Radix restores the focus only to its own `Trigger`, which a conditionally mounted dialog lacks.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 flex overflow-y-auto bg-scrim/60 p-4">
          <Dialog.Content
            onCloseAutoFocus={() => opener?.focus()}
            onInteractOutside={(event) => event.preventDefault()}
            className={twMerge(
              'm-auto flex w-full max-w-lg flex-col gap-5 border border-t-4 border-t-gold bg-card p-6',
              className,
            )}
          >
            <div className="flex flex-wrap items-start gap-2">
              <div className="min-w-0 flex-1 basis-56 space-y-2">
                <Dialog.Title asChild>
                  <Text as="h2" variant="heading">
                    {title}
                  </Text>
                </Dialog.Title>
                <Dialog.Description className="leading-6 text-muted">{description}</Dialog.Description>
              </div>
              {headerActions}
            </div>
            {children}
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
