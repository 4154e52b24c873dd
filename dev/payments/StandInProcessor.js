import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sevenish/core/common/durations';

export const SIGNATURE_HEADER = 'x-stand-in-signature';

const CHECKOUT_LIFETIME_MS = HOUR_MS;

/** The processor's side of the payment stand-in: accounts, orders and signed confirmations, kept in memory. */
export class StandInProcessor {
    #signingKey;
    #accountsByRef = new Map();
    #ordersByAttemptId = new Map();

    /** `confirmationUrl` receives the signed calls, like a webhook address in a real processor's settings. */
    constructor(confirmationUrl, signingKey = randomBytes(32)) {
        this.#signingKey = signingKey;
        this.confirmationUrl = confirmationUrl;
    }

    findAccount(accountRef) {
        return this.#accountsByRef.get(accountRef);
    }

    upsertAccount({ businessId, businessName, returnUrl }) {
        const accountRef = `acct_${businessId}`;
        const account = { isConnected: false, ...this.findAccount(accountRef), accountRef, businessName, returnUrl };
        this.#accountsByRef.set(accountRef, account);
        return account;
    }

    findOrder(attemptId) {
        const order = this.#ordersByAttemptId.get(attemptId);
        if (order?.outcome === 'pending' && order.expiresAtMs <= Date.now()) {
            order.outcome = 'expired';
        }
        return order;
    }

    findOrCreateOrder(checkout) {
        if (!this.findOrder(checkout.attemptId)) {
            this.#ordersByAttemptId.set(checkout.attemptId, {
                ...checkout,
                orderId: `TP-${randomUUID().slice(0, 13).toUpperCase()}`,
                outcome: 'pending',
                isRefunded: false,
                expiresAtMs: Date.now() + CHECKOUT_LIFETIME_MS,
            });
        }
        return this.findOrder(checkout.attemptId);
    }

    /** Connects the account and returns its signed confirmation, not yet delivered. */
    connectAccount(accountRef) {
        this.findAccount(accountRef).isConnected = true;
        return this.signConfirmation({ type: 'payout', accountRef });
    }

    /** Returns a signed confirmation of `outcome`, not yet delivered. A late failure does not undo a success. */
    settleOrder(attemptId, outcome) {
        const order = this.findOrder(attemptId);
        if (order.outcome !== 'succeeded') {
            order.outcome = outcome;
        }
        const { orderId, amountMinor, currency } = order;
        return this.signConfirmation({ type: 'payment', attemptId, orderId, outcome, amountMinor, currency });
    }

    computeSignature(body) {
        return createHmac('sha256', this.#signingKey).update(body).digest('hex');
    }

    signConfirmation(confirmation) {
        const body = Buffer.from(JSON.stringify(confirmation));
        return {
            headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: this.computeSignature(body) },
            body,
        };
    }

    async deliverConfirmation({ headers, body }) {
        const response = await fetch(this.confirmationUrl, { method: 'POST', headers, body });
        const responseText = await response.text();
        if (!response.ok) {
            throw new Error(`POST ${this.confirmationUrl} returned ${response.status}: ${responseText}`);
        }
    }
}
