import { FieldFrame } from '@/components/form/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FilterButtons } from '@/components/ui/FilterButtons';
import { INPUT_CLASSES } from '@/components/ui/Input';
import type { MessageForm } from '@/hooks/inbox/useMessageForm';
import { ACKNOWLEDGEABLE_CATEGORIES } from '@berthbook/domain/rules/acknowledgement';
import { WRITABLE_CATEGORIES } from '@berthbook/domain/schemas/message';
import { SendHorizontal } from 'lucide-react';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { twMerge } from 'tailwind-merge';
import { AttachmentField } from './AttachmentField';
import { CATEGORY_LABELS } from './CategoryBadge';

const CATEGORY_OPTIONS = WRITABLE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

interface ComposerProps {
  messageForm: MessageForm;
  isDisabled?: boolean;
  /** A taller text area that takes the focus on mount. */
  isExpanded?: boolean;
  cancelControl?: ReactNode;
}

export function Composer({
  messageForm,
  isDisabled = false,
  isExpanded = false,
  cancelControl,
}: ComposerProps): ReactElement {
  const { control } = messageForm.form;
  const { submitForm, isSubmitting, errorMessage } = messageForm.submission;
  const { field: bodyField, fieldState: bodyState } = useController({ control, name: 'body' });
  const { field: categoryField } = useController({ control, name: 'category' });
  // The form is reset after a send, which would discard anything entered during it.
  const isLocked = isDisabled || isSubmitting;
  const hint = ACKNOWLEDGEABLE_CATEGORIES.includes(categoryField.value)
    ? 'Seafarers are asked to acknowledge assignment and travel notices.'
    : undefined;

  function handleKeyDown(event: KeyboardEvent): void {
    const isSendShortcut = event.key === 'Enter' && (event.ctrlKey || event.metaKey);
    if (isSendShortcut && !isLocked) void submitForm(event);
  }

  return (
    <form noValidate aria-label="New message" onSubmit={submitForm} className="flex flex-col gap-3">
      <FilterButtons
        label="Category"
        options={CATEGORY_OPTIONS}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <FieldFrame label="Message" hint={hint} error={bodyState.error}>
        {(attributes) => (
          <textarea
            {...attributes}
            {...bodyField}
            dir="auto"
            autoFocus={isExpanded}
            readOnly={isLocked}
            onKeyDown={handleKeyDown}
            className={twMerge(
              INPUT_CLASSES,
              'max-h-64 py-2 [field-sizing:content] read-only:bg-inset',
              isExpanded ? 'min-h-40' : 'min-h-18',
            )}
          />
        )}
      </FieldFrame>
      {errorMessage && <Banner severity="error">{errorMessage}</Banner>}
      <div className="flex flex-wrap items-start justify-end gap-2">
        <AttachmentField control={control} isDisabled={isLocked} />
        {cancelControl}
        <Button
          type="submit"
          icon={SendHorizontal}
          label="Send"
          disabled={isDisabled}
          isBusy={isSubmitting}
          className="min-w-32"
        />
      </div>
    </form>
  );
}
