import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { LinkRow } from '@/components/ui/LinkRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDurationFormat } from '@/hooks/assignments/useDurationFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { countDaysInclusive } from '@berthbook/domain/dates/iso-date';
import { DAYS_PER_SERVICE_MONTH, toServiceDays, toServiceDuration } from '@berthbook/domain/rules/sea-months';
import type { ConditionProgress, TicketProgress } from '@berthbook/domain/rules/ticket-progress';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function ConditionBar({ condition }: { condition: ConditionProgress<Assignment> }): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useDurationFormat();
  const { months, served, ranks, windowMonths } = condition;
  const details = [
    `${formatDuration(served)} / ${t('dates.months', { count: months })}`,
    ranks?.length === 1 && ranks[0],
    windowMonths && t('progress.window', { months: windowMonths }),
  ];
  return (
    <View className="gap-1.5">
      <ProgressBar fraction={toServiceDays(served) / (months * DAYS_PER_SERVICE_MONTH)} />
      <Text variant="detail">{details.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

export function TicketProgressCard({ progress }: { progress: TicketProgress<Assignment> }): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormat();
  const formatDuration = useDurationFormat();
  const { kind, ticket, rule, remainingDays, conditions } = progress;
  return (
    <Card title={t(`progress.${kind}`, { ticket })} hasGoldEdge={kind === 'nextTicket'}>
      <Text variant="strong">
        {remainingDays === 0
          ? t('progress.enough')
          : t('progress.remaining', { duration: formatDuration(toServiceDuration(remainingDays)) })}
      </Text>
      {conditions.map((condition) => (
        <ConditionBar key={condition.months} condition={condition} />
      ))}
      <Disclosure label={t('progress.explain')}>
        <Text variant="detail">{`${t(`progress.rules.${rule}`)} ${t('progress.disclaimer')}`}</Text>
        {/* A route's first condition is its widest. */}
        {conditions[0]?.countedSpans.map(({ assignment, start, end }) => (
          <LinkRow
            key={start}
            label={`${assignment.vesselName} · ${assignment.rank}`}
            detail={`${formatPeriod(start, end)} · ${t('dates.days', { count: countDaysInclusive(start, end) })}`}
            href={`/assignments/${assignment.id}`}
          />
        ))}
      </Disclosure>
    </Card>
  );
}
