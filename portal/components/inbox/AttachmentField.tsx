import { Button, IconButton } from '@/components/ui/Button';
import type { MessageFormValues } from '@/hooks/inbox/useMessageForm';
import { formatFileSize } from '@/lib/format';
import { Paperclip, X } from 'lucide-react';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

const ACCEPTED_FILE_TYPES = 'application/pdf,image/jpeg,image/png,image/webp,.heic';

interface AttachmentFieldProps {
  control: Control<MessageFormValues>;
  isDisabled: boolean;
}

export function AttachmentField({ control, isDisabled }: AttachmentFieldProps): ReactElement {
  const {
    field: { value: file, onChange: setFile },
    fieldState: { error },
  } = useController({ control, name: 'file' });
  const inputRef = useRef<HTMLInputElement>(null);

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setFile(target.files?.[0] ?? null);
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <div className="min-w-0 flex-1 basis-48 space-y-1.5">
      <input ref={inputRef} hidden type="file" accept={ACCEPTED_FILE_TYPES} onChange={handleFileChange} />
      {file ? (
        <div className="flex w-fit max-w-full items-center gap-2 bg-inset pl-3">
          <Paperclip size={18} />
          <span className="truncate font-medium">{file.name}</span>
          <span className="shrink-0 text-xs text-muted">{formatFileSize(file.size)}</span>
          <IconButton
            icon={X}
            label="Remove attachment"
            disabled={isDisabled}
            onClick={() => setFile(null)}
          />
        </div>
      ) : (
        <Button
          variant="link"
          icon={Paperclip}
          label="Attach PDF or image"
          disabled={isDisabled}
          onClick={() => inputRef.current?.click()}
        />
      )}
      {error && (
        <p role="alert" className="text-danger">
          {error.message}
        </p>
      )}
    </div>
  );
}
