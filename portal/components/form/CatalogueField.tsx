import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import type { Catalogue } from '@berthbook/domain/catalogues/catalogue';
import { useCombobox } from 'downshift';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { twJoin } from 'tailwind-merge';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** When `text` is already an entry's name, the other entries follow it, so that the choice can be changed. */
function listSuggestions(catalogue: Catalogue, text: string): string[] {
  const names = catalogue.entries.map(({ name }) => name);
  if (names.includes(text)) return [text, ...names.filter((name) => name !== text)];
  return catalogue.searchEntries(text).map(({ name }) => name);
}

/** Suggests the entries of `catalogue`, and keeps any other text as typed. */
export function CatalogueField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  catalogue,
}: FieldProps<Values, Output> & { catalogue: Catalogue }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  const suggestions = listSuggestions(catalogue, text);
  const { isOpen, highlightedIndex, getInputProps, getToggleButtonProps, getMenuProps, getItemProps } =
    useCombobox<string>({
      items: suggestions,
      inputValue: text,
      selectedItem: null,
      onSelectedItemChange: ({ selectedItem }) => selectedItem && onChange(selectedItem),
    });
  const isExpanded = isOpen && suggestions.length > 0;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {(attributes) => (
        <div className="relative">
          <Input
            {...getInputProps({ ...attributes, ref, onChange, 'aria-expanded': isExpanded })}
            accessory={<IconButton {...getToggleButtonProps()} icon={ChevronDown} label="Show suggestions" />}
          />
          <ul
            {...getMenuProps({ 'aria-label': `${label} suggestions` })}
            hidden={!isExpanded}
            className="absolute z-30 mt-1 max-h-64 w-full overflow-y-auto border border-outline bg-card"
          >
            {isExpanded &&
              suggestions.map((item, index) => (
                <li
                  key={item}
                  {...getItemProps({ item, index })}
                  className={twJoin('cursor-pointer p-3', index === highlightedIndex && 'navy-block')}
                >
                  {item}
                </li>
              ))}
          </ul>
        </div>
      )}
    </FieldFrame>
  );
}
