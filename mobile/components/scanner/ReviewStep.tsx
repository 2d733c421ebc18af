import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ReviewResult } from '@/hooks/scanner/useDocumentCamera';
import type { Action } from '@/hooks/useAction';
import { IDENTITY_EDIT, rotateEdit } from '@/services/media/crop-geometry';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CropEditor } from './CropEditor';
import { StepLayout } from './StepLayout';

interface ReviewStepProps {
  uri: string;
  canAddPage: boolean;
  acceptAction: Action<ReviewResult>;
  onRetake: () => void;
}

export function ReviewStep({ uri, canAddPage, acceptAction, onRetake }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [edit, setEdit] = useState(IDENTITY_EDIT);
  const { runAction, isRunning, errorMessage } = acceptAction;
  const secondaryProps = { variant: 'secondary', disabled: isRunning } as const;

  return (
    <StepLayout
      preview={<CropEditor uri={uri} edit={edit} onCropChange={(crop) => setEdit({ ...edit, crop })} />}
    >
      {errorMessage ? <Banner severity="error" message={errorMessage} /> : null}
      <Text variant="detail" className="mb-1 text-center">
        {t('scanner.reviewHint')}
      </Text>
      <View className="flex-row gap-2">
        <Button
          {...secondaryProps}
          icon={Camera}
          label={t('scanner.retake')}
          className="flex-1"
          onPress={onRetake}
        />
        <Button
          {...secondaryProps}
          icon={RotateCw}
          label={t('scanner.rotate')}
          className="flex-1"
          onPress={() => setEdit(rotateEdit)}
        />
      </View>
      {canAddPage && (
        <Button
          {...secondaryProps}
          icon={Plus}
          label={t('scanner.addPage')}
          onPress={() => runAction({ uri, edit, isLastPage: false })}
        />
      )}
      <Button
        label={t('scanner.usePhoto')}
        isBusy={isRunning}
        className="min-h-14"
        onPress={() => runAction({ uri, edit, isLastPage: true })}
      />
    </StepLayout>
  );
}
