import { UNPAID_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { formatMoney } from '@sevenish/core/business/money';
import { isolateRightToLeft } from '@sevenish/core/common/text';
import { useMe } from '../../contexts/MeContext';
import { cancelCharge, getMoneyPaths, getReceiptFile, refundCharge, resendCharge } from '../../services/paymentService';
import { useApiMutation } from '../useApiMutation';
import { useShareFile } from '../useShareFile';

/** Returns the Button props of what the viewer can do with `charge`. */
export function useChargeActions(charge) {
    const isOwner = useMe().id !== charge.customerId;
    const invalidates = getMoneyPaths(charge.groupId);
    const resend = useApiMutation(resendCharge, { invalidates, successMessage: 'Request sent again' });
    const cancel = useApiMutation(cancelCharge, { invalidates, successMessage: 'Charge cancelled' });
    const refund = useApiMutation(refundCharge, { invalidates, successMessage: 'Refund on its way' });
    const shareFile = useShareFile();

    const amount = formatMoney(charge.amountMinor, charge.currency);
    const name = isolateRightToLeft(charge.customer.displayName);
    const isUnpaid = UNPAID_STATUSES.includes(charge.status);

    const confirmCancel = () => {
        const question = {
            title: 'Cancel this charge?',
            message: `${name} will no longer be asked to pay ${amount}.`,
            confirmLabel: 'Cancel charge',
        };
        cancel.confirmAndMutate(question, charge.id);
    };

    const confirmRefund = () => {
        const question = {
            title: `Refund ${amount}?`,
            message: `The money goes back to ${name}, and ${amount} comes off their credit.`,
            confirmLabel: 'Refund',
        };
        refund.confirmAndMutate(question, charge.id);
    };

    return [
        charge.paidAt && {
            label: 'Share receipt',
            icon: 'receipt-outline',
            onPress: () => shareFile.mutate(getReceiptFile(charge)),
        },
        isOwner &&
            isUnpaid && { label: 'Send again', icon: 'paper-plane-outline', onPress: () => resend.mutate(charge.id) },
        isOwner && isUnpaid && { label: 'Cancel charge', variant: 'plain', color: 'bad', onPress: confirmCancel },
        isOwner &&
            charge.status === 'paid' && { label: 'Refund', variant: 'plain', color: 'bad', onPress: confirmRefund },
    ].filter(Boolean);
}
