import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PhotoDraft } from '@/hooks/profile/usePhotoDraft';
import type { Profile } from '@berthbook/domain/schemas/profile';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from './Avatar';

export function ProfileHeader({ profile, photo }: { profile: Profile; photo: PhotoDraft }): ReactElement {
  const { t } = useTranslation();
  const { runAction: pickPhoto, errorMessage } = photo.pickAction;
  return (
    <View>
      <View className="h-20 border-b-4 border-gold bg-navy" />
      <View className="-mt-14 w-full max-w-column items-center gap-1 self-center px-4">
        <Avatar uri={photo.previewUri} className="h-28 w-28 border-4 border-page" />
        <Text variant="title" className="text-center">
          {profile.fullName}
        </Text>
        {profile.rank ? (
          <Text variant="label" className="text-center">
            {profile.rank}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap justify-center gap-x-5">
          <Button
            variant="link"
            icon={Camera}
            label={t('media.camera')}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            variant="link"
            icon={Images}
            label={t('media.gallery')}
            onPress={() => pickPhoto('gallery')}
          />
          {photo.hasPhoto && (
            <Button variant="link" icon={X} label={t('profile.removePhoto')} onPress={photo.removePhoto} />
          )}
        </View>
        {errorMessage ? (
          <View className="self-stretch">
            <Banner severity="error" message={errorMessage} />
          </View>
        ) : null}
      </View>
    </View>
  );
}
