import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const ORGANIZATIONS = [
  { name: 'ISWAN', href: 'https://www.iswan.org.uk' },
  { name: 'ITF', href: 'https://www.itfseafarers.org' },
  { name: 'IMO', href: 'https://www.imo.org' },
] as const;

export function HelpLinksCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card hasGoldEdge title={t('resources.helpSection')}>
      {ORGANIZATIONS.map(({ name, href }) => (
        <LinkRow key={name} label={name} detail={t(`resources.organizations.${name}`)} href={href} />
      ))}
    </Card>
  );
}
