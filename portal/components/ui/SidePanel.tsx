import { X } from 'lucide-react';
import { useEffect, useRef, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';
import { IconButton } from './Button';
import { Text } from './Text';

interface SidePanelProps {
  label: string;
  /** Replaces `label` in the header. */
  heading?: ReactNode;
  actions?: ReactNode;
  contentClassName?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A record beside its list. It takes the keyboard focus on mount and returns it on unmount. */
export function SidePanel({
  label,
  heading,
  actions,
  contentClassName,
  onClose,
  children,
}: SidePanelProps): ReactElement {
  const panelRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    panelRef.current?.focus();
    return () => {
      if (document.activeElement === document.body) opener?.focus();
    };
  }, []);

  function handleKeyDown(event: KeyboardEvent): void {
    // A dialog that this key has just dismissed prevents the default.
    if (event.key === 'Escape' && !event.defaultPrevented) onClose();
  }

  return (
    <section
      ref={panelRef}
      tabIndex={-1}
      aria-label={label}
      onKeyDown={handleKeyDown}
      className="flex min-w-0 flex-1 flex-col overflow-y-auto bg-card focus-visible:outline-none lg:max-w-3xl lg:border-l"
    >
      <div className="sticky top-0 z-10 flex min-h-18 shrink-0 flex-wrap items-center gap-2 border-b bg-card py-2 pl-6 pr-3">
        <div className="min-w-0 flex-1 basis-16">{heading ?? <Text variant="label">{label}</Text>}</div>
        {actions}
        <IconButton icon={X} label="Close panel" onClick={onClose} />
      </div>
      <div className={twMerge('flex flex-col gap-5 p-6', contentClassName)}>{children}</div>
    </section>
  );
}
