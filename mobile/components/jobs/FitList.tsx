import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { buildRenewalHref, buildScanHref } from '@/lib/document-hrefs';
import type { FitCheck } from '@berthbook/domain/schemas/fit';
import { router, type Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface FitListProps {
  checks: FitCheck[];
  /** Called before a gap's screen opens, for a sheet to close itself. */
  onNavigate?: () => void;
}

/** The screen on which the gap can be closed. */
function getRemedyHref({ reason, subject = '', recordId = '' }: FitCheck): Href {
  switch (reason) {
    case 'documentMissing':
      return buildScanHref(subject);
    case 'documentLapses':
      return buildRenewalHref(recordId);
    case 'onBoard':
    case 'onBoardOpenEnded':
      return `/assignments/${recordId}`;
    case 'availableLater':
      return '/profile';
    case 'accepted':
      return '/jobs/applications';
    default:
      return '/assignments/new';
  }
}

export function FitList({ checks, onNavigate }: FitListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  function openRemedy(check: FitCheck): void {
    onNavigate?.();
    router.push(getRemedyHref(check));
  }

  return (
    <View>
      {checks.map((check, index) => {
        const text = t(`fitReasons.${check.reason}`, {
          ...check,
          date: check.date && formatDate(check.date),
        });
        return check.isMet ? (
          <View key={index} className="py-1.5">
            <IconLine icon={Check} color="success" text={text} />
          </View>
        ) : (
          <Touchable
            key={index}
            onPress={() => openRemedy(check)}
            className="flex-row items-center gap-2 border-t border-hairline py-2"
          >
            <View className="flex-1">
              <IconLine icon={TriangleAlert} color="warning" text={text} />
            </View>
            <Icon icon={ChevronRight} color="link" />
          </Touchable>
        );
      })}
    </View>
  );
}
