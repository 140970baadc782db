import type { Session } from '@liftlane/core/api/parking';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRunningQuote } from '../../hooks/useRunningQuote';
import { useServerTime } from '../../hooks/useServerTime';
import { fixedAmount } from '../../utils/stayStanding';
import { formatElapsed } from '../../utils/times';
import { AppText } from '../AppText';
import { styles } from './styles';

/** A component of its own, so that a tick renders nothing else. */
export function ElapsedTime({ session }: { session: Session }): ReactElement {
  const startMs = Date.parse(session.startedAt);
  const nowMs = useServerTime(1000, startMs);
  const endMs = session.endedAt ? Date.parse(session.endedAt) : nowMs;
  return (
    <AppText role="timer" variant="display" color="onBrand" tabular>
      {formatElapsed(endMs - startMs)}
    </AppText>
  );
}

export function Fee({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { totalCents } = useRunningQuote(session);
  const fixedCents = fixedAmount(session);
  return (
    <View accessible style={styles.fee}>
      <AppText variant="header" color="onBrand" tabular>
        {formatMoney(fixedCents ?? totalCents, session.currency)}
      </AppText>
      <AppText variant="caption" color="onBrand">
        {t(fixedCents === null ? 'stay.soFar' : 'bill.total')}
      </AppText>
    </View>
  );
}
