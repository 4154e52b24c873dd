import { DEMO_ACCOUNTS } from '@sevenish/dev/demo/accounts';
import { createMember } from './members.js';

/** Signs up the member whom the local server's MODERATOR_EMAILS names. */
export const createModerator = (server) =>
    createMember(server, { email: DEMO_ACCOUNTS.moderator.email, displayName: 'Mo Derator' });

/** `target` is any record with an `id`. Returns `{ id }` of the new report. */
export const sendReport = (reporter, targetKind, target, overrides) =>
    reporter.post('/reports', { targetKind, targetId: target.id, reason: 'harassment', ...overrides });

export const getReport = (moderator, report) => moderator.get(`/moderation/reports/${report.id}`);

export const decideReport = (moderator, report, actions = []) =>
    moderator.post(`/moderation/reports/${report.id}/decision`, { actions });

/** Has `moderator` report `member` for harassment and suspend them. */
export const suspendMember = async (moderator, member) =>
    decideReport(moderator, await sendReport(moderator, 'user', member), ['suspend_member']);
