import { formatMoney } from '@sevenish/core/business/money';

const getCustomerPath = () => 'payments';
const getOwnerPath = ({ groupId }) => `groups/${groupId}/dashboard?tab=payments`;
const getLedgerPath = ({ balanceId }) => `credits/${balanceId}`;

/** `buildText` gets the notice's data, with `actorName` and the formatted `amount`. */
const defineMoneyNotice = (icon, getPath, buildText) => ({
    category: 'payments',
    icon,
    getPath,
    getText: ({ actorName, data }) =>
        buildText({ ...data, actorName, amount: formatMoney(data.amountMinor, data.currency) }),
});

export const businessNoticeKinds = {
    'charge.requested': {
        ...defineMoneyNotice(
            'card',
            getCustomerPath,
            ({ businessName, amount, description }) => `${businessName} asks you to pay ${amount} for ${description}`,
        ),
        isDigested: true,
    },
    'charge.paid': defineMoneyNotice(
        'checkmark-circle',
        getOwnerPath,
        ({ actorName, amount, description }) => `${actorName} paid ${amount} for ${description}`,
    ),
    'charge.failed': defineMoneyNotice(
        'alert-circle',
        getOwnerPath,
        ({ actorName, amount }) => `${actorName}'s payment of ${amount} failed`,
    ),
    'charge.refunded': defineMoneyNotice(
        'arrow-undo',
        getCustomerPath,
        ({ businessName, amount, description }) => `${businessName} refunded ${amount} for ${description}`,
    ),
    'charge.paymentReturned': defineMoneyNotice(
        'arrow-undo',
        getCustomerPath,
        ({ businessName, description }) =>
            `${businessName} couldn't accept a payment of yours for ${description}, so it was refunded`,
    ),
    'charge.refundRefused': {
        ...defineMoneyNotice(
            'warning',
            getOwnerPath,
            ({ amount, description }) => `The payment service refused to refund ${amount} for ${description}`,
        ),
        isUrgent: true,
    },
    'credit.added': defineMoneyNotice(
        'wallet',
        getLedgerPath,
        ({ businessName, amount }) => `${businessName} added ${amount} to your credit`,
    ),
    'credit.spent': defineMoneyNotice(
        'wallet',
        getLedgerPath,
        ({ businessName, amount, reason }) => `${businessName} used ${amount} of your credit for ${reason}`,
    ),
    'task.assigned': {
        category: 'tasks',
        icon: 'checkbox',
        isDigested: true,
        getText: ({ actorName, data }) => `${actorName} gave you a task: ${data.title}`,
        getPath: ({ groupId }) => `groups/${groupId}/dashboard?tab=tasks`,
    },
};
