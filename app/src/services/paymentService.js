import { getDeviceTimeZone, toWallClock } from '@sevenish/core/time/wallClock';
import { api } from './api';

export const paymentQueries = {
    groupCharges: (groupId, filters) => ({ path: `/groups/${groupId}/charges`, params: filters }),
    chargeTotals: (groupId) => ({
        path: `/groups/${groupId}/charge-totals`,
        params: { timeZone: getDeviceTimeZone() },
    }),
    groupBalances: (groupId, query) => ({ path: `/groups/${groupId}/credits`, params: { query } }),
    creditTotals: (groupId) => ({ path: `/groups/${groupId}/credit-totals` }),
    attendedEvents: (groupId) => ({ path: `/groups/${groupId}/event-spends` }),
    ownCharges: (isUnpaid) => ({ path: '/charges', params: { isUnpaid } }),
    ownBalances: { path: '/credits' },
    balance: (balanceId) => ({ path: `/credits/${balanceId}` }),
    ledger: (balanceId) => ({ path: `/credits/${balanceId}/entries` }),
};

/** Returns the paths that an owner's change to a charge or to credit makes stale. */
export const getMoneyPaths = (groupId) => [`/groups/${groupId}`, '/credits'];

/** Returns useShareFile's input for the receipt of a paid `charge`. */
export const getReceiptFile = (charge) => ({
    path: `/charges/${charge.id}/receipt?timeZone=${encodeURIComponent(getDeviceTimeZone())}`,
    name: `Receipt ${charge.business.name} ${toWallClock(charge.paidAt).date}.html`,
    mimeType: 'text/html',
});

export const chargeCustomers = (groupId, charge) => api.post('/charges/batch', { ...charge, groupId });

export const resendCharge = (chargeId) => api.post(`/charges/${chargeId}/resend`);

export const cancelCharge = (chargeId) => api.post(`/charges/${chargeId}/cancel`);

export const refundCharge = (chargeId) => api.post(`/charges/${chargeId}/refund`);

export const startCheckout = (chargeId, client) => api.post(`/charges/${chargeId}/pay`, { client });

export const changeCredit = (groupId, entry) => api.post(`/groups/${groupId}/credits`, entry);

export const spendForEvent = (groupId, spend) => api.post(`/groups/${groupId}/event-spends`, spend);
