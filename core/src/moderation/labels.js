export const REASON_LABELS = {
    child_safety: 'Child safety',
    harassment: 'Harassment or bullying',
    violence: 'Threats or violence',
    hate: 'Hate speech',
    sexual_content: 'Sexual content',
    scam: 'Scam or spam',
    impersonation: 'Pretending to be someone else',
    other: 'Something else',
};

export const TARGET_KIND_NOUNS = {
    user: 'profile',
    message: 'message',
    group: 'group',
    event: 'event',
    document: 'document',
};

/** Each phrase completes a sentence such as "Moderators suspended your account for …". */
export const VIOLATION_PHRASES = {
    child_safety: 'breaking our child safety standards',
    harassment: 'harassment or bullying',
    violence: 'threats or violence',
    hate: 'hate speech',
    sexual_content: 'sexual content',
    scam: 'a scam or spam',
    impersonation: 'impersonation',
    other: 'breaking our terms',
};

export const describeSuspension = (reason) => `Moderators suspended your account for ${VIOLATION_PHRASES[reason]}.`;
