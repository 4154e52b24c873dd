/** Each status as the `label`, `icon` and `color` of a Tag or a FigureTile. */
export const CHARGE_STATUS_PROPS = {
    requested: { label: 'Requested', icon: 'time', color: 'caution' },
    paid: { label: 'Paid', icon: 'checkmark-circle', color: 'good' },
    failed: { label: 'Failed', icon: 'alert-circle', color: 'bad' },
    refunded: { label: 'Refunded', icon: 'arrow-undo', color: 'quiet' },
    cancelled: { label: 'Cancelled', icon: 'close-circle', color: 'quiet' },
};
