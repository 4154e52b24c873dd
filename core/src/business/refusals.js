import { Refusal } from '../common/Refusal.js';
import { formatMoney } from './money.js';

const CHARGE_STATUS_MESSAGES = {
    requested: "This charge hasn't been paid.",
    failed: "This charge hasn't been paid.",
    paid: 'This charge has already been paid.',
    refunded: 'This charge has already been refunded.',
    cancelled: 'This charge was cancelled.',
};

export const businessRefusals = {
    invalidConfirmation: () => new Refusal(401, 'invalid_confirmation', 'The confirmation could not be verified.'),
    ownerUnderage: () => new Refusal(422, 'owner_underage', 'You must be 18 or older to run a business.'),
    customerUnderage: (name) => new Refusal(422, 'customer_underage', `${name} is under 18 and can't be charged.`),
    notCustomer: () => new Refusal(422, 'not_customer', 'Choose a current customer of this group.'),
    notAssignable: () => new Refusal(422, 'not_assignable', 'Tasks can go to the owner or to staff.'),
    suspended: () => new Refusal(409, 'business_suspended', 'This business is suspended.'),
    paymentNotSetUp: () => new Refusal(409, 'payment_not_set_up', 'Online payment is not set up.'),
    wrongChargeStatus: (status) => new Refusal(409, `charge_${status}`, CHARGE_STATUS_MESSAGES[status]),
    insufficientCredit: ({ balanceMinor, amountMinor, currency, isRefund }) =>
        new Refusal(
            409,
            'insufficient_credit',
            `You can't ${isRefund ? 'refund' : 'spend'} ${formatMoney(amountMinor, currency)}: ` +
                `only ${formatMoney(balanceMinor, currency)} of credit is left.`,
        ),
    nobodyCheckedIn: () => new Refusal(409, 'nobody_checked_in', 'No customer is checked in at this event.'),
    documentAlreadyShared: () => new Refusal(409, 'document_already_shared', 'That file is already shared.'),
    paymentServiceUnavailable: () =>
        new Refusal(503, 'payment_service_unavailable', "The payment service isn't answering. Please try again."),
};

export const sharingRefusals = {
    underage: () => new Refusal(422, 'sharing_underage', 'You must be 18 or older to share your location.'),
    notGoing: () => new Refusal(409, 'not_going', 'Answer Going to share your location.'),
    eventNotLive: () => new Refusal(409, 'event_not_live', 'You can share your location while the event is on.'),
    switchedOff: () => new Refusal(409, 'sharing_off', 'Location sharing is off.'),
};
