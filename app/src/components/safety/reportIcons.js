export const REASON_ICONS = {
    child_safety: 'warning-outline',
    harassment: 'sad-outline',
    violence: 'flash-outline',
    hate: 'megaphone-outline',
    sexual_content: 'eye-off-outline',
    scam: 'cash-outline',
    impersonation: 'id-card-outline',
    other: 'help-circle-outline',
};

export const TARGET_KIND_ICONS = {
    user: 'person',
    message: 'chatbubble',
    group: 'people',
    event: 'calendar',
    document: 'document-text',
};
