import { ActionButton } from '@/components/ui/ActionButton';
import { useMemberQuery } from '@/hooks/members/useMemberQuery';
import { useExportMembers } from '@/hooks/members/useMembers';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';

export function ExportMembersButton(): ReactElement {
  const { query } = useMemberQuery();
  const exportMembers = useExportMembers();
  return (
    <ActionButton
      action={exportMembers}
      input={query}
      isCompact={false}
      variant="secondary"
      icon={Download}
      label="Export CSV"
    />
  );
}
