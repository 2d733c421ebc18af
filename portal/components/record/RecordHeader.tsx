import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useDownloadCv } from '@/hooks/members/useMembers';
import { useToday } from '@/hooks/useToday';
import { formatCount, joinDetails } from '@berthbook/domain/english-format';
import { isOnBoard } from '@berthbook/domain/rules/service-spans';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';

export function RecordHeader({ record }: { record: SeafarerRecord }): ReactElement {
  const { profile, assignments, seaTime } = record;
  const today = useToday();
  const downloadCv = useDownloadCv();
  const currentAssignment = assignments.find((assignment) => isOnBoard(assignment, today));
  return (
    <div className="navy-block flex flex-wrap items-center gap-4 p-5">
      <Avatar
        fullName={profile.fullName}
        photoUrl={profile.photoUrl}
        className="size-18 border-2 border-gold text-2xl"
      />
      <div className="min-w-0 flex-1 basis-48 space-y-0.5">
        {profile.rank && (
          <Text variant="label" className="text-gold">
            {profile.rank}
          </Text>
        )}
        <Text as="h2" variant="title">
          {profile.fullName}
        </Text>
        <Text variant="detail">
          {joinDetails(
            currentAssignment ? `On board ${currentAssignment.vesselName}` : 'Ashore',
            formatCount(seaTime.servedDays, 'sea day'),
          )}
        </Text>
      </div>
      <ActionButton
        action={downloadCv}
        input={profile}
        variant="secondary"
        icon={Download}
        label="Download CV"
      />
    </div>
  );
}
