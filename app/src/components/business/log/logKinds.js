export const LOG_KIND_DETAILS = {
    member: { label: 'Members', icon: 'person', color: 'brand' },
    charge: { label: 'Charges', icon: 'card', color: 'good' },
    credit: { label: 'Credit', icon: 'wallet', color: 'caution' },
    task: { label: 'Tasks', icon: 'checkbox', color: 'quiet' },
    document: { label: 'Documents', icon: 'document-text', color: 'brand' },
    group: { label: 'Group', icon: 'people', color: 'quiet' },
};
