import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { InputBox } from '@/components/ui/InputBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useComposer } from '@/hooks/messages/useComposer';
import { useIsOnline } from '@/hooks/useIsOnline';
import { WRITABLE_CATEGORIES } from '@berthbook/domain/schemas/message';
import type { Thread } from '@berthbook/domain/schemas/thread';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { body, category, setBody, setCategory, sendAction } = useComposer(thread.id);

  // A draft stays visible if the thread becomes read-only while it is being typed.
  if (!thread.isWritable && body === '') {
    return (
      <BottomBar>
        <IconLine
          icon={Lock}
          color="muted"
          text={t(thread.isDefault ? 'messages.noticesOnly' : 'errors.thread_read_only')}
        />
      </BottomBar>
    );
  }

  const errorMessage = sendAction.errorMessage ?? (isOnline ? null : t('errors.offline'));
  return (
    <BottomBar>
      {errorMessage ? <Banner severity="error" message={errorMessage} /> : null}
      {body !== '' && (
        <SegmentedControl
          isLabelHidden
          label={t('documents.category')}
          options={WRITABLE_CATEGORIES}
          getOptionLabel={(option) => t(`messages.categories.${option}`)}
          value={category}
          onChange={setCategory}
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <InputBox
            multiline
            label={t('messages.message')}
            placeholder={t('messages.placeholder')}
            className="max-h-24 min-h-12 web:[field-sizing:content]"
            value={body}
            onChangeText={setBody}
          />
        </View>
        <IconButton
          isPrimary
          icon={Send}
          label={t('messages.send')}
          className="h-12 w-12"
          disabled={body.trim() === '' || sendAction.isRunning}
          onPress={() => sendAction.runAction()}
        />
      </View>
    </BottomBar>
  );
}
