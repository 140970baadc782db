import { isInProgress } from '@liftlane/core/stay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InvoiceBill } from '../../components/InvoiceBill';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { ScrollFrame } from '../../components/ScrollFrame';
import { UnbilledStay } from '../../components/UnbilledStay';
import { useLivePolling } from '../../hooks/useLivePolling';
import type { ScreenProps } from '../../navigation/routes';
import { useDeskStayQuery } from '../../services/desk';

export function DeskStayScreen({
  navigation: { navigate },
  route,
}: ScreenProps<'DeskStay'>): ReactElement {
  const { t } = useTranslation();
  const query = useDeskStayQuery(route.params.stayId, useLivePolling());
  const { data } = query;
  const isInside = data && isInProgress(data) && data.leftAt === null;

  return (
    <ScrollFrame
      title={t('desk.stayTitle')}
      footer={
        isInside && (
          <Button
            label={t('openGate.forCar')}
            onPress={() =>
              navigate('OpenGate', { garageId: data.garageId, stay: data })
            }
          />
        )
      }
    >
      <Loaded query={query}>
        {stay => {
          const { attention, invoice } = stay;
          return (
            <>
              {attention && (
                <Notice tone="caution" text={t(`desk.advice.${attention}`)} />
              )}
              {stay.refundPending && (
                <Notice tone="info" text={t('refund.pending')} />
              )}
              {invoice ? (
                <InvoiceBill invoice={invoice} stay={stay} />
              ) : (
                <UnbilledStay
                  title={stay.plate}
                  subtitle={stay.driverName}
                  stay={stay}
                />
              )}
              {isInProgress(stay) && (
                <Button
                  look="outlined"
                  label={t('endStay.title')}
                  onPress={() => navigate('EndStay', { stay })}
                />
              )}
              {invoice && stay.refundedCents < invoice.totalCents && (
                <Button
                  look="outlined"
                  label={t('refund.title')}
                  onPress={() => navigate('Refund', { invoice })}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </ScrollFrame>
  );
}
