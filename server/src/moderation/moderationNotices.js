import { TARGET_KIND_NOUNS, VIOLATION_PHRASES } from '@sevenish/core/moderation/labels';
import { sendNotice, withdrawNotices } from '../notices/sendNotice.js';
import { listModeratorIds } from './moderators.js';

const getReportPath = ({ reportId }) => `moderation/reports/${reportId}`;

function describeRemoval({ targetKind, reason }) {
    const content = targetKind === 'user' ? 'name, photo and bio' : TARGET_KIND_NOUNS[targetKind];
    return `Moderators removed your ${content} for ${VIOLATION_PHRASES[reason]}`;
}

// None of these notices has an actor: reporters and moderators stay anonymous.
export const moderationNoticeKinds = {
    'report.received': {
        category: 'safety',
        icon: 'flag',
        isDigested: true,
        getText: ({ data }) => `A reported ${TARGET_KIND_NOUNS[data.targetKind]} is waiting for review`,
        getPath: getReportPath,
    },
    'report.childSafety': {
        category: 'safety',
        icon: 'warning',
        isUrgent: true,
        getText: () => 'A child safety report needs review now',
        getPath: getReportPath,
    },
    'report.decided': {
        category: 'safety',
        icon: 'shield-checkmark',
        getText: ({ data }) =>
            data.isUpheld
                ? `We acted on the ${TARGET_KIND_NOUNS[data.targetKind]} you reported`
                : `We reviewed the ${TARGET_KIND_NOUNS[data.targetKind]} you reported and took no further action`,
        getPath: () => 'safety',
    },
    'moderation.contentRemoved': {
        category: 'safety',
        icon: 'shield',
        isUrgent: true,
        getText: ({ data }) => describeRemoval(data),
        getPath: () => 'safety',
    },
    'moderation.businessSuspended': {
        category: 'safety',
        icon: 'shield',
        isUrgent: true,
        getText: ({ data }) => `Moderators suspended your business for ${VIOLATION_PHRASES[data.reason]}`,
        getPath: () => 'business',
    },
    'moderation.businessReinstated': {
        category: 'safety',
        icon: 'shield-checkmark',
        isUrgent: true,
        getText: () => 'Your business is no longer suspended',
        getPath: () => 'business',
    },
    'moderation.memberReinstated': {
        category: 'safety',
        icon: 'shield-checkmark',
        isUrgent: true,
        getText: () => 'Your account is no longer suspended',
        getPath: () => 'discover',
    },
};

const getCollapseKey = (report) => `report:${report.id}`;

export async function notifyModerators(tx, report) {
    const moderatorIds = await listModeratorIds(tx);
    await sendNotice(tx, {
        userIds: moderatorIds.filter((moderatorId) => moderatorId !== report.subjectId),
        kind: report.reason === 'child_safety' ? 'report.childSafety' : 'report.received',
        data: { reportId: report.id, targetKind: report.targetKind },
        collapseKey: getCollapseKey(report),
    });
}

/** Tells the reporter the outcome, and withdraws the moderators' notices of the report. */
export async function announceDecision(tx, report, actions) {
    await withdrawNotices(tx, { collapseKey: getCollapseKey(report) });
    await sendNotice(tx, {
        userIds: [report.reporterId],
        kind: 'report.decided',
        data: { targetKind: report.targetKind, isUpheld: actions.length > 0 },
    });
}
