import { getErrorMessage } from '@/lib/error-message';
import { ApiError } from '@berthbook/client/api-error';
import { zodResolver } from '@hookform/resolvers/zod';
import type { BaseSyntheticEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

export interface FormSubmission {
  submitForm: (event: BaseSyntheticEvent) => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export interface SchemaForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  submission: FormSubmission;
}

/** A rejection of `onSubmit` is shown at the fields that it names, or else as `errorMessage`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (output: Output) => Promise<void>,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  function showServerError(error: unknown): void {
    const messages = error instanceof ApiError ? error.fields : {};
    const fieldNames = Object.keys(form.getValues()).filter(
      (name) => name in messages,
    ) as FieldPath<Values>[];
    if (fieldNames.length === 0) form.setError('root', { message: getErrorMessage(error) });
    for (const name of fieldNames) {
      form.setError(name, { message: messages[name] }, { shouldFocus: name === fieldNames[0] });
    }
  }

  const submitForm = form.handleSubmit((output) => onSubmit(output).catch(showServerError));
  return { form, submission: { submitForm, isSubmitting, errorMessage: errors.root?.message } };
}
