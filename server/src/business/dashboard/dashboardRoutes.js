import { customerSchema, dashboardSchema, privacySchema } from '@sevenish/core/business/dashboardSchemas';
import { createPageSchema, idParamsSchema, searchQuerySchema } from '@sevenish/core/common/schemas';
import { findMembership, setMemberPrivacy } from '../../groups/memberships.js';
import { runInTransaction } from '../../platform/database/transactions.js';
import { loadBusinessGroup } from '../access.js';
import { listCustomers } from './customers.js';
import { loadDashboard } from './overview.js';

async function loadOwnMembership(context, userId, groupId) {
    await loadBusinessGroup(context, userId, groupId, 'participate');
    return findMembership(context, groupId, userId);
}

async function savePrivacy(tx, userId, groupId, { isListed }) {
    const membership = await loadOwnMembership(tx, userId, groupId);
    if (membership.role === 'customer' && membership.isListed !== isListed) {
        await setMemberPrivacy(tx, { groupId, userId, isListed });
    }
    return findMembership(tx, groupId, userId);
}

export function registerDashboardRoutes(app) {
    app.get(
        '/groups/:id/dashboard',
        {
            schema: {
                summary: "Get the overview of a business group's dashboard",
                params: idParamsSchema,
                response: { 200: dashboardSchema },
            },
        },
        ({ context, user, params }) => loadDashboard(context, user.id, params.id),
    );

    app.get(
        '/groups/:id/customers',
        {
            schema: {
                summary: "List a business group's members with their roles and privacy settings",
                params: idParamsSchema,
                querystring: searchQuerySchema,
                response: { 200: createPageSchema(customerSchema) },
            },
        },
        ({ context, user, params, query }) => listCustomers(context, user.id, params.id, query),
    );

    app.get(
        '/groups/:id/privacy',
        {
            schema: {
                summary: "Get the caller's privacy setting in a business group",
                params: idParamsSchema,
                response: { 200: privacySchema },
            },
        },
        ({ context, user, params }) => loadOwnMembership(context, user.id, params.id),
    );

    app.put(
        '/groups/:id/privacy',
        {
            schema: {
                summary: 'Choose whether other customers can see the caller',
                params: idParamsSchema,
                body: privacySchema,
                response: { 200: privacySchema },
            },
        },
        ({ context, user, params, body }) =>
            runInTransaction(context, (tx) => savePrivacy(tx, user.id, params.id, body)),
    );
}
