import type { Garage } from '@liftlane/core/api/garages';
import { MS_PER_MINUTE } from '@liftlane/core/duration';
import { wallClock } from '@liftlane/core/localTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useFormats } from '../../hooks/useFormats';
import { useServerTime } from '../../hooks/useServerTime';
import { WEEK, weekdayName } from '../../utils/times';
import { styles } from './styles';

export function HoursTable({ garage }: { garage: Garage }): ReactElement {
  const { t } = useTranslation();
  const { clockTime } = useFormats();
  const today = wallClock(
    useServerTime(MS_PER_MINUTE),
    garage.utcOffsetMinutes,
  ).day();

  function hoursOn(weekday: number): string {
    const rows = garage.hours.filter(row => row.weekday === weekday);
    if (rows.some(row => row.is24h)) {
      return t('hours.allDay');
    }
    return (
      rows
        .map(row => `${clockTime(row.opens)} – ${clockTime(row.closes)}`)
        .join('\n') || t('garages.closed')
    );
  }

  return (
    <View>
      {WEEK.map(weekday => {
        const isToday = weekday === today;
        const look = isToday
          ? ({ variant: 'label', color: 'brandDeep' } as const)
          : ({ variant: 'detail' } as const);
        return (
          <Row
            key={weekday}
            accessible
            spread
            style={[styles.day, isToday && styles.today]}
          >
            <AppText {...look}>
              {isToday
                ? t('hours.today', { day: weekdayName(weekday, 'ddd') })
                : weekdayName(weekday)}
            </AppText>
            <AppText {...look} style={styles.times}>
              {hoursOn(weekday)}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}
