import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HelpButton } from '../../components/HelpButton';
import { InvoiceBill } from '../../components/InvoiceBill';
import { Loaded } from '../../components/Loaded';
import { ScrollFrame } from '../../components/ScrollFrame';
import { UnbilledStay } from '../../components/UnbilledStay';
import type { ScreenProps } from '../../navigation/routes';
import { useInvoiceQuery, useSessionQuery } from '../../services/sessions';

/** Invoice detail, which is also the Receipt at the gate. */
export function InvoiceScreen({
  navigation,
  route,
}: ScreenProps<'Invoice'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId, lastKnown, isReceipt } = route.params;
  const sessionQuery = useSessionQuery(sessionId);
  const session = sessionQuery.data ?? lastKnown;
  const invoiceQuery = useInvoiceQuery(session?.invoiceId ?? skipToken);
  const invoice = invoiceQuery.data;

  const pdfButton = invoice && (
    <Button
      look={isReceipt ? 'outlined' : 'filled'}
      icon="document-text-outline"
      label={t('invoice.viewPdf')}
      onPress={() =>
        navigation.navigate('Document', {
          title: t('invoice.title'),
          path: `/invoices/${invoice.id}/pdf`,
          fileName: `Liftlane-${invoice.number}.pdf`,
        })
      }
    />
  );
  const doneButton = (
    <Button
      label={t('common.done')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Garages' })}
    />
  );

  return (
    <ScrollFrame
      title={t(isReceipt ? 'invoice.receipt' : 'invoice.title')}
      footer={isReceipt ? doneButton : pdfButton}
    >
      <Loaded query={{ ...sessionQuery, data: session }}>
        {stay => (
          <>
            {stay.invoiceId ? (
              <Loaded query={invoiceQuery}>
                {loaded => <InvoiceBill invoice={loaded} stay={stay} />}
              </Loaded>
            ) : (
              <UnbilledStay
                title={stay.garage.name}
                subtitle={stay.plate}
                stay={stay}
              />
            )}
            {isReceipt && pdfButton}
            <HelpButton phone={stay.garage.helpPhone} />
          </>
        )}
      </Loaded>
    </ScrollFrame>
  );
}
