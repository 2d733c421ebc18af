import { LegalPage } from '@/components/reference/LegalPage';
import type { ReactElement } from 'react';

export default function TermsScreen(): ReactElement {
  return <LegalPage name="terms" />;
}
