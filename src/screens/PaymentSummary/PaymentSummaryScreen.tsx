import { formatDuration } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bill, BillRow, TearLine } from '../../components/Bill';
import { CardPick, useCardChoice } from '../../components/CardPick';
import { GateButton } from '../../components/GateButton';
import { Notice } from '../../components/Notice';
import { QuoteRows } from '../../components/QuoteRows';
import { ScrollFrame } from '../../components/ScrollFrame';
import { StayPill } from '../../components/StayPill';
import { useFormats } from '../../hooks/useFormats';
import type { Passage, ScreenProps } from '../../navigation/routes';
import { stayStanding } from '../../utils/stayStanding';
import { quoteDebt } from './quoteDebt';

export function PaymentSummaryScreen({
  route,
}: ScreenProps<'PaymentSummary'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { session, scan, hasPriceChanged, chosenCardId } = route.params;
  const cardChoice = useCardChoice(chosenCardId);
  const { garage, status } = session;
  const quote = scan?.quote ?? quoteDebt(session);
  const standing = stayStanding(session);
  const isDue = status !== 'paid' && quote.totalCents > 0;
  // A charge with no answer yet can only be settled on the card that it was sent to.
  const canChooseCard = isDue && status !== 'pending_payment';

  const passage: Passage = {
    direction: 'exit',
    garage,
    sessionId: session.id,
    payload: session.leftAt ? undefined : scan?.payload,
    payment: {
      expectedTotalCents: quote.totalCents,
      paymentMethodId: cardChoice.chosen?.id,
    },
  };
  const total = formatMoney(quote.totalCents, quote.currency);
  const leaveLabel = isDue
    ? t('summary.payAndLeave', { total })
    : t('gate.open');

  return (
    <ScrollFrame
      title={t('summary.title')}
      footer={
        <GateButton
          label={session.leftAt ? t('summary.pay', { total }) : leaveLabel}
          passage={passage}
        />
      }
    >
      {hasPriceChanged && (
        <Notice tone="caution" text={t('summary.priceChanged')} />
      )}
      {standing !== 'active' && (
        <Notice tone="info" text={t('summary.note', { context: standing })} />
      )}
      <Bill
        title={garage.name}
        subtitle={session.plate}
        pill={<StayPill stay={session} />}
      >
        <BillRow
          label={t('bill.entered')}
          value={formats.dayAndTime(
            session.startedAt,
            session.utcOffsetMinutes,
          )}
        />
        <BillRow
          label={t('bill.length')}
          value={formatDuration(quote.minutes)}
        />
        <TearLine />
        <QuoteRows quote={quote} />
      </Bill>
      {canChooseCard && <CardPick {...cardChoice} />}
    </ScrollFrame>
  );
}
