import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bill, BillRow, TearLine } from '../../components/Bill';
import { Button } from '../../components/Button';
import { GateButton } from '../../components/GateButton';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { OpeningPill } from '../../components/OpeningPill';
import { RateTable } from '../../components/RateTable';
import { ScrollFrame } from '../../components/ScrollFrame';
import type { ScreenProps } from '../../navigation/routes';
import { useCardsQuery } from '../../services/cards';

export function CheckInConfirmScreen({
  navigation,
  route,
}: ScreenProps<'CheckInConfirm'>): ReactElement {
  const { t } = useTranslation();
  const { payload, gateName, garage, rates, vehicle } = route.params;
  const { data: cards } = useCardsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const needsCard = cards?.length === 0;

  return (
    <ScrollFrame
      title={t('checkIn.title')}
      footer={
        needsCard ? (
          <Button
            label={t('cards.add')}
            onPress={() => navigation.navigate('AddCard')}
          />
        ) : (
          <GateButton
            label={t('gate.open')}
            passage={{
              direction: 'entry',
              garage,
              payload,
              vehicleId: vehicle.id,
            }}
          />
        )
      }
    >
      {needsCard && <Notice tone="caution" text={t('checkIn.noCard')} />}
      <Bill
        title={garage.name}
        subtitle={gateName}
        pill={<OpeningPill opening={garage} />}
      >
        <BillRow label={t('bill.vehicle')} value={vehicle.plate} />
        <BillRow
          label={t('bill.card')}
          value={cards?.find(card => card.isDefault)?.label}
        />
        <TearLine />
        <RateTable rates={rates} />
      </Bill>
      <Hint centered>{t('checkIn.payLater')}</Hint>
    </ScrollFrame>
  );
}
