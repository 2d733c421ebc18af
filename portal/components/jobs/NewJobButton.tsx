import { ButtonLink } from '@/components/ui/Button';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';

export function NewJobButton(): ReactElement {
  return <ButtonLink to="/jobs/new" icon={Plus} label="New job" />;
}
