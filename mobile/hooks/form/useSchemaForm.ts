import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ApiError } from '@berthbook/client/api-error';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  errorMessage: string | null;
}

export interface SchemaForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submission: FormSubmission;
}

interface SchemaFormOptions<Values, Output> {
  schema: ZodType<Output, Values> | (() => Promise<ZodType<Output, Values>>);
  initialValues: Values;
  /** A rejection is shown at the fields that it names, or else above the submit button. */
  onSubmit: (output: Output) => Promise<void>;
}

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const { t } = useTranslation();
  const { describeError } = useErrorMessage();
  const loadSchema = async (): Promise<ZodType<Output, Values>> =>
    typeof schema === 'function' ? schema() : schema;
  const form = useForm<Values, unknown, Output>({
    resolver: async (...parameters) => standardSchemaResolver(await loadSchema())(...parameters),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const [submitError, setSubmitError] = useState<string | null>(null);
  // Not the form's own flag, which stays set when loading the schema fails.
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { errors } = form.formState;

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    if (fieldErrors.length === 0) setSubmitError(describeError(error));
    fieldErrors.forEach(([path, message], index) =>
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setSubmitError(null);
    setIsSubmitting(true);
    void form
      .handleSubmit((output) => onSubmit(output).catch(showError))()
      .catch(showError)
      .finally(() => setIsSubmitting(false));
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  const errorMessage = hasFieldErrors ? t('errors.validation_failed') : submitError;
  return { form, submission: { submitForm, isSubmitting, errorMessage } };
}
