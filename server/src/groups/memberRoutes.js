import { createPageSchema, emptySchema, idParamsSchema, idSchema } from '@sevenish/core/common/schemas';
import { groupMemberSchema, memberSearchSchema } from '@sevenish/core/groups/schemas';
import { runInTransaction } from '../platform/database/transactions.js';
import { cancelInvite } from './groupInvites.js';
import { approveRequest, declineRequest } from './joining.js';
import { banMember, removeMember, unbanMember } from './leaving.js';
import { listMembers } from './memberLists.js';
import { demoteMember, handOverLeadership, promoteMember } from './roles.js';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

const MEMBER_ACTIONS = {
    approve: { summary: 'Approve a request to join', applyAction: approveRequest },
    decline: { summary: 'Decline a request to join', applyAction: declineRequest },
    remove: { summary: 'Remove a member, who may join again', applyAction: removeMember },
    ban: { summary: 'Remove a person and stop them joining again', applyAction: banMember },
    unban: { summary: 'Lift a ban', applyAction: unbanMember },
    uninvite: { summary: 'Withdraw an invite, or decline my own', applyAction: cancelInvite },
    promote: { summary: 'Give a member the staff role', applyAction: promoteMember },
    demote: { summary: 'Take the staff role from a member', applyAction: demoteMember },
    'make-leader': { summary: 'Hand over leadership to an active member', applyAction: handOverLeadership },
};

export function registerMemberRoutes(app) {
    app.get(
        '/groups/:id/members',
        {
            schema: {
                summary: "List a group's members, requests or bans",
                params: idParamsSchema,
                querystring: memberSearchSchema,
                response: { 200: createPageSchema(groupMemberSchema) },
            },
        },
        ({ context, user, params, query }) => listMembers(context, user.id, params.id, query),
    );

    for (const [actionName, { summary, applyAction }] of Object.entries(MEMBER_ACTIONS)) {
        app.post(
            `/groups/:id/members/:userId/${actionName}`,
            { schema: { summary, params: memberParamsSchema, response: { 200: emptySchema } } },
            async ({ context, user, params }) => {
                await runInTransaction(context, (tx) =>
                    applyAction(tx, { actorId: user.id, groupId: params.id, userId: params.userId }),
                );
                return {};
            },
        );
    }
}
