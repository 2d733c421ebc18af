import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { LinkRow } from '@/components/ui/LinkRow';
import { useCurrentDocuments } from '@/hooks/documents/useCurrentDocuments';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, getLaterDate } from '@berthbook/domain/dates/iso-date';
import {
  findCurrentShip,
  listDocumentsLapsingBefore,
  MAX_MONTHS_ON_BOARD,
} from '@berthbook/domain/rules/current-ship';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function CurrentShipCard({ assignments }: { assignments: Assignment[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const documents = useCurrentDocuments().data ?? [];
  const ship = findCurrentShip(assignments, today);
  if (!ship) return null;

  const { signOffDate } = ship;
  const remainingDays = signOffDate === null ? null : countDaysBetween(today, signOffDate);
  const lapsingDocuments = signOffDate
    ? listDocumentsLapsingBefore(documents, getLaterDate(signOffDate, today))
    : [];
  return (
    <Card title={ship.assignment.vesselName}>
      <View className="flex-row gap-4">
        <Fact label={t('assignments.onBoard')} value={t('dates.days', { count: ship.daysOnBoard })} />
        {remainingDays !== null && (
          <Fact
            label={t(remainingDays < 0 ? 'currentShip.overdue' : 'currentShip.toSignOff')}
            value={t('dates.days', { count: Math.abs(remainingDays) })}
          />
        )}
      </View>
      {ship.isNearLimit && (
        <Banner
          severity="warning"
          message={t('currentShip.limitWarning', {
            months: MAX_MONTHS_ON_BOARD,
            date: formatDate(ship.limitDate),
          })}
        />
      )}
      {signOffDate === null && (
        <LinkRow label={t('currentShip.planSignOff')} href={`/assignments/${ship.assignment.id}`} />
      )}
      {lapsingDocuments.length > 0 && (
        <LinkRow
          label={t('currentShip.lapsing')}
          detail={lapsingDocuments.map(({ title }) => title).join(', ')}
          href="/documents"
        />
      )}
    </Card>
  );
}
