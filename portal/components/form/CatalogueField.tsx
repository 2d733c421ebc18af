import type { Catalogue } from '@berthbook/domain/catalogues/catalogue';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { CatalogueInput } from './CatalogueInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type CatalogueFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  catalogue: Catalogue;
};

/** Suggests the entries of `catalogue`, and keeps any other text as typed. */
export function CatalogueField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  catalogue,
}: CatalogueFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {(attributes) => (
        <CatalogueInput
          {...attributes}
          ref={ref}
          label={label}
          catalogue={catalogue}
          text={value ?? ''}
          onTextChange={onChange}
          onSelect={onChange}
        />
      )}
    </FieldFrame>
  );
}
