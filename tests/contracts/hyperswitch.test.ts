import { pino } from 'pino';
import { startHyperswitch } from '../../dev/simulators/hyperswitch';
import { createHyperswitchGateway } from '../../server/payments/hyperswitch/createHyperswitchGateway';
import { testPaymentGateway } from './paymentGatewayContract';
import { submitCardForm } from './submitCardForm';

testPaymentGateway(async () => {
  const hyperswitch = await startHyperswitch();
  return {
    gateway: createHyperswitchGateway({
      ...hyperswitch,
      minimumCharges: {},
      log: pino({ enabled: false }),
    }),
    returnUrl: 'https://liftlane.test/card-saved',
    submitCard: submitCardForm,
    charges: () => hyperswitch.ledger.charges,
    loseReplies(isOn) {
      hyperswitch.pickFault = () => (isOn ? 'lose_reply' : undefined);
    },
    close: hyperswitch.close,
  };
});
