import { Button, IconButton } from '@/components/ui/Button';
import { LIMITS } from '@berthbook/domain/limits';
import { X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { CatalogueFieldProps } from './CatalogueField';
import { CatalogueInput } from './CatalogueInput';
import { FieldFrame } from './FieldFrame';

/** The form value is an array of distinct names: entries of `catalogue`, or other text as typed. */
export function CatalogueListField<Values extends FieldValues, Output>({
  control,
  name,
  catalogue,
  ...frameProps
}: CatalogueFieldProps<Values, Output>): ReactElement {
  const [text, setText] = useState('');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const items: string[] = value ?? [];

  function addItem(itemText: string): void {
    const newItem = catalogue.resolveName(itemText.trim());
    const isDuplicate = items.map(catalogue.resolveKey).includes(catalogue.resolveKey(newItem));
    if (newItem && !isDuplicate) onChange([...items, newItem]);
    setText('');
  }

  return (
    <div className="space-y-3">
      <FieldFrame {...frameProps} error={fieldState.error}>
        {(attributes) => (
          <div className="grid grid-cols-[1fr_auto] gap-2">
            <CatalogueInput
              {...attributes}
              ref={ref}
              label={frameProps.label}
              catalogue={catalogue}
              maxLength={LIMITS.lineLength}
              text={text}
              onTextChange={setText}
              onSelect={addItem}
              onEnter={() => addItem(text)}
            />
            <Button variant="secondary" label="Add" onClick={() => addItem(text)} />
          </div>
        )}
      </FieldFrame>
      <ul aria-label={frameProps.label} className="flex flex-wrap gap-2">
        {items.map((item) => (
          <li key={item} className="flex min-w-0 items-center bg-inset pl-3">
            <span className="min-w-0">{item}</span>
            <IconButton
              isCompact
              icon={X}
              label={`Remove ${item}`}
              onClick={() => onChange(items.filter((other) => other !== item))}
            />
          </li>
        ))}
      </ul>
    </div>
  );
}
