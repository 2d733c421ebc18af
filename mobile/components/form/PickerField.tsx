import { useScrollToView } from '@/components/ui/ScrollPage';
import type { Catalogue } from '@berthbook/domain/catalogues/catalogue';
import { useImperativeHandle, useRef, type ComponentRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogueSelect } from './CatalogueSelect';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  catalogue: Catalogue;
  /** Replaces the default of writing the value to this field alone. */
  onSelect?: (value: string) => void;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  catalogue,
  onSelect,
}: PickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToView = useScrollToView();
  const selectRef = useRef<ComponentRef<typeof View>>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (!selectRef.current) return;
      selectRef.current.focus();
      scrollToView?.(selectRef.current);
    },
  }));
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <CatalogueSelect
        ref={selectRef}
        label={label}
        placeholder={t('form.choose')}
        catalogue={catalogue}
        value={String(value ?? '')}
        isInvalid={fieldState.invalid}
        onChange={onSelect ?? onChange}
      />
    </FieldFrame>
  );
}
