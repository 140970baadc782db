import type { Session } from '@liftlane/core/api/parking';
import { formatDuration, minutesBetween } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import { isDebt } from '@liftlane/core/stay';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Row';
import { StayPill } from '../../components/StayPill';
import { useFormats } from '../../hooks/useFormats';
import { fixedAmount } from '../../utils/stayStanding';
import { styles } from './styles';

export const StayCard = memo(function StayCard({
  session,
}: {
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const { dateAndTime } = useFormats();
  const { startedAt, endedAt } = session;
  const cents = fixedAmount(session);

  function open(): void {
    if (isDebt(session)) {
      navigation.navigate('PaymentSummary', { session });
    } else {
      navigation.navigate('Invoice', {
        sessionId: session.id,
        lastKnown: session,
      });
    }
  }

  return (
    <Card onPress={open}>
      <CardHeading icon="receipt" title={session.garage.name}>
        <StayPill stay={session} />
        {cents !== null && (
          <AppText variant="heading" color="brand" tabular>
            {formatMoney(cents, session.currency)}
          </AppText>
        )}
      </CardHeading>
      <Row wrap style={styles.facts}>
        <Fact
          icon="calendar-outline"
          text={dateAndTime(startedAt, session.utcOffsetMinutes)}
        />
        {endedAt !== null && (
          <Fact
            icon="time-outline"
            text={formatDuration(
              minutesBetween(new Date(startedAt), new Date(endedAt)),
            )}
          />
        )}
        <Fact icon="car-outline" text={session.plate} />
      </Row>
    </Card>
  );
});
