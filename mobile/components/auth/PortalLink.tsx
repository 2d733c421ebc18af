import { Button } from '@/components/ui/Button';
import { useAppRuntime } from '@/lib/app-runtime';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PortalLink(): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useAppRuntime().services.backend;
  return <Button variant="link" label={t('auth.companyPortal')} href={`${serverUrl}/company/` as Href} />;
}
