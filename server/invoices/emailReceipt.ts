import { formatDuration } from '@liftlane/core/duration';
import { formatMoney } from '@liftlane/core/money';
import { getUser } from '../accounts/users';
import type { Context } from '../context';
import type { JobPayloads } from '../jobs/enqueue';
import { getInvoice, invoiceFilename } from './invoices';

export async function emailReceipt(
  { db, mailer, runSlowTask }: Context,
  { invoiceId, userId }: JobPayloads['email-receipt'],
): Promise<void> {
  const driver = await getUser(db, userId);
  if (driver.deletedAt) {
    return;
  }
  const invoice = await getInvoice(db, invoiceId);
  await mailer.send({
    to: driver.email,
    subject: `Your receipt from ${invoice.garageName}`,
    text: [
      `Thank you for parking at ${invoice.garageName}.`,
      '',
      `Vehicle: ${invoice.plate}`,
      `Duration: ${formatDuration(invoice.minutes)}`,
      `Total: ${formatMoney(invoice.totalCents, invoice.currency)}`,
      '',
      `Invoice ${invoice.number} is attached.`,
    ].join('\n'),
    attachments: [
      {
        filename: invoiceFilename(invoice),
        content: await runSlowTask('renderInvoice', invoice),
      },
    ],
  });
}
