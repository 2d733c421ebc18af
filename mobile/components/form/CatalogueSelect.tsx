import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { Catalogue } from '@berthbook/domain/catalogues/catalogue';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { CataloguePicker } from './CataloguePicker';

interface CatalogueSelectProps extends Pick<TouchableProps, 'ref'> {
  label: string;
  placeholder: string;
  catalogue: Catalogue;
  value: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

export function CatalogueSelect({
  ref,
  label,
  placeholder,
  catalogue,
  value,
  isInvalid = false,
  onChange,
}: CatalogueSelectProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable
        ref={ref}
        aria-label={`${label}: ${value || placeholder}`}
        onPress={() => setIsOpen(true)}
        className={mergeClasses(
          'min-h-12 flex-row items-center gap-2 border border-outline bg-card px-3 py-2',
          isInvalid && 'border-danger',
        )}
      >
        <Text className={mergeClasses('flex-1', !value && 'text-muted')}>{value || placeholder}</Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <CataloguePicker
          title={label}
          catalogue={catalogue}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
