import { LegalPage } from '@/components/reference/LegalPage';
import type { ReactElement } from 'react';

export default function PrivacyScreen(): ReactElement {
  return <LegalPage name="privacy" />;
}
