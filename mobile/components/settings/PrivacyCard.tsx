import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { useDownloadData } from '@/hooks/account/useAccountActions';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('privacy.section')}>
      <ActionButton
        variant="secondary"
        icon={Download}
        label={t('privacy.download')}
        action={useDownloadData()}
      />
      <LinkRow label={t('privacy.requestDeletion')} href="/settings/deletion" />
      <LinkRow label={t('legal.privacy.title')} href="/privacy" />
      <LinkRow label={t('legal.terms.title')} href="/terms" />
    </Card>
  );
}
