import { Button } from '@/components/ui/Button';
import { FileViewer } from '@/components/viewer/FileViewer';
import type { Attachment } from '@berthbook/domain/schemas/message';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';

export function AttachmentButton({ attachment }: { attachment: Attachment }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        className="justify-start px-3"
        icon={Paperclip}
        label={attachment.fileName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FileViewer
          title={attachment.fileName.replace(/\.\w+$/, '')}
          files={[{ ...attachment, location: 'server' }]}
          initialIndex={0}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
