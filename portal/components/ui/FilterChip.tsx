import { Plus, X } from 'lucide-react';
import { Popover } from 'radix-ui';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';
import { Button, IconButton } from './Button';

interface FilterChipProps {
  label: string;
  /** Describes the applied filter. Undefined when none is applied. */
  summary: string | undefined;
  onClear: () => void;
  renderForm: (closePopover: () => void) => ReactNode;
}

export function FilterChip({ label, summary, onClear, renderForm }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const triggerRef = useRef<HTMLButtonElement>(null);

  function handleClear(): void {
    // The clear button unmounts, which would drop the keyboard focus.
    triggerRef.current?.focus();
    onClear();
  }

  return (
    <Popover.Root open={isOpen} onOpenChange={setIsOpen}>
      <div className={twJoin('flex border', summary ? 'navy-block' : 'bg-card')}>
        <Popover.Trigger asChild ref={triggerRef}>
          <Button
            isCompact
            variant="plain"
            icon={summary ? undefined : Plus}
            label={summary || label}
            className="shrink whitespace-normal text-left -outline-offset-2"
          />
        </Popover.Trigger>
        {summary && (
          <IconButton
            isCompact
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            className="-ml-2 -outline-offset-2"
            onClick={handleClear}
          />
        )}
      </div>
      <Popover.Portal>
        <Popover.Content
          aria-label={label}
          align="start"
          sideOffset={4}
          collisionPadding={16}
          className="z-40 w-80 border border-t-4 border-outline border-t-gold bg-card p-4"
        >
          {renderForm(() => setIsOpen(false))}
        </Popover.Content>
      </Popover.Portal>
    </Popover.Root>
  );
}
