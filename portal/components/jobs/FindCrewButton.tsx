import { ButtonLink, type ButtonProps } from '@/components/ui/Button';
import { UserSearch } from 'lucide-react';
import type { ReactElement } from 'react';

type FindCrewButtonProps = Pick<ButtonProps, 'variant' | 'isCompact' | 'className'> & { jobId: string };

export function FindCrewButton({ jobId, ...styleProps }: FindCrewButtonProps): ReactElement {
  return (
    <ButtonLink
      {...styleProps}
      to="/jobs/$jobId/crew"
      params={{ jobId }}
      icon={UserSearch}
      label="Find crew"
    />
  );
}
