import { createPaymentStandIn } from '@sevenish/dev/payments/paymentStandIn';
import { describePaymentContract } from '@sevenish/test/contracts/paymentService';

// The contract passes confirmations to the adapter directly, so nothing is sent to this address.
const SERVER_URL = 'http://127.0.0.1';

const { paymentService, processor } = createPaymentStandIn({ publicUrl: SERVER_URL, serverUrl: SERVER_URL });

describePaymentContract('stand-in', {
    paymentService,
    returnUrl: `${SERVER_URL}/app/payments`,
    completeOnboarding: ({ accountRef }) => processor.connectAccount(accountRef),
    completeCheckout: ({ attemptId }, outcome) => processor.settleOrder(attemptId, outcome),
});
