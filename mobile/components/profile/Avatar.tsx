import { mergeClasses } from '@/components/ui/merge-classes';
import { Picture } from '@/components/ui/Picture';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function Avatar({ uri, className }: { uri: string | null; className: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Picture
      uri={uri}
      label={t('profile.photo')}
      placeholderIcon={UserRound}
      className={mergeClasses('rounded-full', className)}
    />
  );
}
