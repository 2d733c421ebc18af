import { Card } from '@/components/ui/Card';
import { usePalette } from '@/components/ui/PaletteScope';
import type { DayTotal } from '@berthbook/domain/rules/sea-time';
import { FONT_FAMILIES } from '@berthbook/theme/typography';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

const ROW_HEIGHT = 30;
const AXIS_HEIGHT = 48;
/** Above the 366 days of a year, to leave room for the figure at the end of a full bar. */
const AXIS_MAX_DAYS = 400;

/** Horizontal, so that a forty-year career keeps every year and figure legible on a phone. */
export function YearChart({ totals }: { totals: DayTotal[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const description = totals
    .map(({ label, days }) => `${label}: ${t('dates.days', { count: days })}`)
    .join(', ');
  const height = totals.length * ROW_HEIGHT + AXIS_HEIGHT;

  return (
    <Card title={t('seaTime.byYear')}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden>
          {width > 0 && (
            <BarChart
              data={totals.map(({ label, days }) => ({ label, days }))}
              xKey="label"
              yKey="days"
              yDomain={[0, AXIS_MAX_DAYS]}
              orientation="horizontal"
              width={width}
              height={height}
              barRadius={0}
              labelStrategy="show"
              showValuesOnTopOfBars
              theme={{
                background: palette.card,
                plotBackground: palette.card,
                grid: palette.inset,
                axis: palette.hairline,
                text: palette.foreground,
                mutedText: palette.muted,
                series: [palette.gold],
                typography: { fontFamily: FONT_FAMILIES[0], axisLabelSize: 12 },
              }}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
