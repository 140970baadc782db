import Fastify from 'fastify';
import { cardPageRoutes } from '../../dev/standIns/cardPage';
import { FakePayments } from '../../dev/standIns/payments';
import { testPaymentGateway } from './paymentGatewayContract';
import { submitCardForm } from './submitCardForm';

testPaymentGateway(async () => {
  const payments = new FakePayments();
  const server = Fastify({ forceCloseConnections: true });
  cardPageRoutes(server, payments);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    gateway: payments,
    returnUrl: `${origin}/card-saved`,
    submitCard: submitCardForm,
    charges: () => payments.charges,
    loseReplies(isOn) {
      payments.mode = isOn ? 'lose_reply' : 'approve';
    },
    close: () => server.close(),
  };
});
