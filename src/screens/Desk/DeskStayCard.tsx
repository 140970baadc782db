import type { DeskStay } from '@liftlane/core/api/desk';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Fact } from '../../components/Fact';
import { Pill } from '../../components/Pill';
import { StayPill } from '../../components/StayPill';
import { useFormats } from '../../hooks/useFormats';

export const DeskStayCard = memo(function DeskStayCard({
  stay,
}: {
  stay: DeskStay;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useFormats().dayAndTime(stay.startedAt, stay.utcOffsetMinutes);
  return (
    <Card onPress={() => navigation.navigate('DeskStay', { stayId: stay.id })}>
      <CardHeading icon="car-sport" title={stay.plate}>
        {stay.attention ? (
          <Pill tone="caution" label={t(`desk.attention.${stay.attention}`)} />
        ) : (
          <StayPill stay={stay} />
        )}
      </CardHeading>
      <Fact icon="person-outline" text={stay.driverName} />
      <Fact icon="time-outline" text={t('desk.entered', { time })} />
    </Card>
  );
});
