import type { Session } from '@liftlane/core/api/parking';
import { isDebt } from '@liftlane/core/stay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormats } from '../../hooks/useFormats';
import { useOpenLink } from '../../hooks/useOpenLink';
import { selectIsOffline } from '../../redux/connectionSlice';
import { formatPhone } from '../../utils/formatPhone';
import { stayStanding } from '../../utils/stayStanding';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { IconButton } from '../IconButton';
import { OpeningPill } from '../OpeningPill';
import { Pill } from '../Pill';
import { Fill, Row } from '../Row';
import { StayPill } from '../StayPill';
import { ElapsedTime, Fee } from './Meter';
import { styles } from './styles';

/** The Active session card. */
export function SessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const isOffline = useSelector(selectIsOffline);
  const { garage } = session;
  const standing = stayStanding(session);
  const help = t('stay.help', { phone: formatPhone(garage.helpPhone) });
  const since = useFormats().dayAndTime(
    session.startedAt,
    session.utcOffsetMinutes,
  );

  return (
    <View testID="session-card" style={styles.card}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <Row>
        <Fill>
          <AppText variant="strong" color="onBrand" numberOfLines={2}>
            {garage.name}
          </AppText>
          <AppText variant="heading" color="onBrand" style={styles.plate}>
            {session.plate}
          </AppText>
        </Fill>
        <IconButton
          onDark
          icon="call"
          label={help}
          onPress={() => openLink(`tel:${garage.helpPhone}`)}
        />
      </Row>

      {standing !== 'pending_entry' && (
        <Row spread wrap style={styles.meter}>
          <View>
            <ElapsedTime session={session} />
            <AppText variant="caption" color="onBrand">
              {t('stay.since', { time: since })}
            </AppText>
          </View>
          <Fee session={session} />
        </Row>
      )}

      <Row wrap>
        <StayPill stay={session} />
        <OpeningPill warningOnly opening={garage} />
        {isOffline && <Pill tone="caution" label={t('common.offline')} />}
      </Row>
      {standing !== 'active' && (
        <Hint color="onBrand">{t('stay.nextStep', { context: standing })}</Hint>
      )}
      {isOffline && <Hint color="onBrand">{help}</Hint>}
      {isDebt(session) && (
        <Button
          look="outlined"
          label={t('stay.payNow')}
          onPress={() => navigation.navigate('PaymentSummary', { session })}
        />
      )}
    </View>
  );
}
