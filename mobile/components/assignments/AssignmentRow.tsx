import { Badge } from '@/components/ui/Badge';
import { CARD_CLASSES, GOLD_EDGE_CLASSES } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { countSeaDays } from '@berthbook/domain/rules/sea-time';
import { isOnBoard } from '@berthbook/domain/rules/service-spans';
import type { Assignment } from '@berthbook/domain/schemas/assignment';
import Anchor from 'lucide-react-native/icons/anchor';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OverlapWarning } from './OverlapWarning';

interface AssignmentRowProps {
  assignment: Assignment;
  overlappingAssignments: Assignment[];
  today: IsoDate;
  isLast: boolean;
}

export function AssignmentRow({
  assignment,
  overlappingAssignments,
  today,
  isLast,
}: AssignmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useDateFormat();
  const { signOn, signOff, plannedSignOff } = assignment;
  const isCurrent = isOnBoard(assignment, today);

  return (
    <View className="flex-row gap-3">
      <View className="w-4 items-center">
        {!isLast && <View className="absolute -bottom-10 top-6 w-px bg-outline" />}
        <View
          className={mergeClasses(
            'mt-5 h-4 w-4 border-2 border-outline bg-page',
            isCurrent && 'border-gold bg-gold',
          )}
        />
      </View>
      <Touchable
        href={`/assignments/${assignment.id}`}
        className={mergeClasses(CARD_CLASSES, 'flex-1 gap-1', isCurrent && GOLD_EDGE_CLASSES)}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" className="shrink">
            {assignment.vesselName}
          </Text>
          {isCurrent && <Badge icon={Anchor} tone="on-gold" label={t('assignments.onBoard')} />}
          {signOn > today && <Badge icon={Clock} tone="link" label={t('seaTime.planned')} />}
        </View>
        <Text variant="strong">{`${assignment.rank} · ${assignment.vesselType}`}</Text>
        <Text variant="detail">{assignment.company}</Text>
        <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-hairline pt-3">
          <Text variant="detail" className="shrink text-foreground">
            {formatPeriod(signOn, signOff)}
          </Text>
          <Text variant="label">{t('dates.days', { count: countSeaDays(assignment, today) })}</Text>
        </View>
        {plannedSignOff ? (
          <Text variant="detail">{`${t('assignments.plannedSignOff')}: ${formatDate(plannedSignOff)}`}</Text>
        ) : null}
        {overlappingAssignments.length > 0 && (
          <View className="mt-2">
            <OverlapWarning assignments={overlappingAssignments} />
          </View>
        )}
      </Touchable>
    </View>
  );
}
