import { assertNotSuspended } from '../access.js';
import { invalidateBusiness, loadOwnBusiness } from '../businesses.js';
import { assertPaymentService, callPaymentServiceOrRefuse } from './paymentService.js';
import { getReturnUrl } from './returnPage.js';

export async function markPayoutConnected(context, accountRef) {
    const business = await context.db
        .updateTable('businesses')
        .set({ payoutConnectedAt: context.clock.getNow() })
        .where('payoutAccountRef', '=', accountRef)
        .where('payoutConnectedAt', 'is', null)
        .returning('ownerId')
        .executeTakeFirst();
    if (business) {
        await invalidateBusiness(context, business);
    }
}

/** Starts or resumes onboarding. Repeating it also recovers from a lost payout confirmation. */
export async function connectPayout(context, ownerId, client) {
    const business = await loadOwnBusiness(context, ownerId);
    assertNotSuspended(business);
    assertPaymentService(context);
    const { accountRef, onboardingUrl } = await callPaymentServiceOrRefuse(context, 'connectPayout', {
        businessId: business.id,
        businessName: business.name,
        country: business.country,
        accountRef: business.payoutAccountRef,
        returnUrl: getReturnUrl(context, client, 'business'),
    });
    await context.db
        .updateTable('businesses')
        .set({ payoutAccountRef: accountRef })
        .where('id', '=', business.id)
        .execute();
    if (onboardingUrl === null) {
        await markPayoutConnected(context, accountRef);
    }
    return { onboardingUrl };
}
