import { Refusal } from '../common/Refusal.js';

export const moderationRefusals = {
    moderatorsOnly: () => new Refusal(403, 'forbidden', 'Only Sevenish moderators can see this.'),
    reportClosed: () => new Refusal(409, 'report_closed', 'This report has already been decided.'),
    actionUnavailable: () => new Refusal(409, 'action_unavailable', "That action doesn't apply to this report."),
    ownContent: () => new Refusal(422, 'own_content', "You can't report yourself or your own content."),
};
