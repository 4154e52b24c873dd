import { createPaymentStandIn } from '../payments/paymentStandIn.js';

/** Returns the stand-ins for createServer's optional `parts`, and a function that registers their pages. */
export function createStandIns({ settings, serverUrl }) {
    const payments = createPaymentStandIn({ publicUrl: settings.publicUrl, serverUrl });
    return {
        parts: { paymentService: payments.paymentService },
        paymentProcessor: payments.processor,
        registerRoutes: payments.registerRoutes,
    };
}
