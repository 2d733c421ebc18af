import { useFeedbackState } from '@/hooks/useFeedback';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { ThemeRoot } from './PaletteScope';
import { Text } from './Text';
import { TopLayer } from './TopLayer';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { dialog } = useFeedbackState();
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);
  if (!dialog) return null;

  const { title, message, confirmLabel, alternativeLabel, cancelLabel, isDestructive, closeDialog } = dialog;
  return (
    <TopLayer label={title} onRequestClose={() => closeDialog('cancel')}>
      <ThemeRoot>
        <ScrollView className="bg-scrim/60" contentContainerClassName="grow items-center justify-center p-6">
          <View className="w-full max-w-sm gap-3 border border-t-4 border-hairline border-t-gold bg-card p-5">
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            <Text variant="detail">{message}</Text>
            {/* Reversed so that the initial keyboard focus lands on the harmless choice. */}
            <View className="mt-2 flex-col-reverse gap-2">
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => closeDialog('cancel')}
              />
              {alternativeLabel ? (
                <Button
                  variant="secondary"
                  label={alternativeLabel}
                  onPress={() => closeDialog('alternative')}
                />
              ) : null}
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => closeDialog('confirm')}
              />
            </View>
          </View>
        </ScrollView>
      </ThemeRoot>
    </TopLayer>
  );
}
