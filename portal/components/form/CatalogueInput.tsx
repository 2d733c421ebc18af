import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import type { Catalogue } from '@berthbook/domain/catalogues/catalogue';
import { useCombobox } from 'downshift';
import { ChevronDown } from 'lucide-react';
import type { ChangeEvent, KeyboardEvent, ReactElement, Ref } from 'react';
import { twJoin } from 'tailwind-merge';
import type { ControlAttributes } from './FieldFrame';

interface CatalogueInputProps extends ControlAttributes {
  ref: Ref<HTMLInputElement>;
  label: string;
  catalogue: Catalogue;
  maxLength?: number;
  text: string;
  onTextChange: (text: string) => void;
  onSelect: (name: string) => void;
  /** Replaces the form's submission on Enter while no suggestion is highlighted. */
  onEnter?: () => void;
}

/** When `text` is already an entry's name, the other entries follow it, so that the choice can be changed. */
function listSuggestions(catalogue: Catalogue, text: string): string[] {
  const names = catalogue.entries.map(({ name }) => name);
  if (names.includes(text)) return [text, ...names.filter((name) => name !== text)];
  return catalogue.searchEntries(text).map(({ name }) => name);
}

export function CatalogueInput({
  label,
  catalogue,
  text,
  onTextChange,
  onSelect,
  onEnter,
  ...attributes
}: CatalogueInputProps): ReactElement {
  const suggestions = listSuggestions(catalogue, text);
  const { isOpen, highlightedIndex, getInputProps, getToggleButtonProps, getMenuProps, getItemProps } =
    useCombobox<string>({
      items: suggestions,
      inputValue: text,
      selectedItem: null,
      onSelectedItemChange: ({ selectedItem }) => selectedItem && onSelect(selectedItem),
    });
  const isExpanded = isOpen && suggestions.length > 0;

  function handleKeyDown(event: KeyboardEvent): void {
    if (!onEnter || event.key !== 'Enter' || highlightedIndex >= 0) return;
    event.preventDefault();
    onEnter();
  }

  return (
    <div className="relative">
      <Input
        {...getInputProps({
          ...attributes,
          'aria-expanded': isExpanded,
          onChange: ({ target }: ChangeEvent<HTMLInputElement>) => onTextChange(target.value),
          onKeyDown: handleKeyDown,
        })}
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
  );
}
