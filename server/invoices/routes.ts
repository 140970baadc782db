import { idParamsSchema } from '@liftlane/core/api/fields';
import { type Invoice, invoiceSchema } from '@liftlane/core/api/invoices';
import type { Context } from '../context';
import { type Api, asDownload } from '../http/api';
import { getOwnStay } from '../parking/stays';
import { getInvoice, invoiceFilename } from './invoices';

export function invoiceRoutes(api: Api, { db, runSlowTask }: Context): void {
  async function getOwnInvoice(userId: string, id: string): Promise<Invoice> {
    const invoice = await getInvoice(db, id);
    await getOwnStay(db, userId, invoice.sessionId);
    return invoice;
  }

  api.get(
    '/invoices/:id',
    {
      schema: {
        summary: 'An invoice, with its credit notes',
        params: idParamsSchema,
        response: { 200: invoiceSchema },
      },
    },
    ({ caller, params }) => getOwnInvoice(caller.id, params.id),
  );

  api.get(
    '/invoices/:id/pdf',
    { schema: { summary: 'The same as a PDF', params: idParamsSchema } },
    async ({ caller, params }, reply) => {
      const invoice = await getOwnInvoice(caller.id, params.id);
      const pdf = await runSlowTask('renderInvoice', invoice);
      return asDownload(
        reply,
        'application/pdf',
        invoiceFilename(invoice),
      ).send(pdf);
    },
  );
}
