import { createPageSchema, idParamsSchema } from '@sevenish/core/common/schemas';
import { groupEventQuerySchema, planQuerySchema } from '@sevenish/core/events/inputSchemas';
import { eventSummarySchema, nextPlanSchema, offerSubscriptionSchema } from '@sevenish/core/events/schemas';
import { getOfferSubscription, setOfferSubscription } from '../attendance/offers.js';
import { getNextPlan, listGroupEvents, listPlans } from './plans.js';

const pageResponse = { 200: createPageSchema(eventSummarySchema) };
const subscriptionResponse = { 200: offerSubscriptionSchema };

export function registerPlanRoutes(app) {
    app.get(
        '/plans',
        { schema: { summary: "List the member's plans", querystring: planQuerySchema, response: pageResponse } },
        ({ context, user, query }) => listPlans(context, user, query),
    );

    app.get(
        '/plans/next',
        { schema: { summary: "Get the member's next plan", response: { 200: nextPlanSchema } } },
        ({ context, user }) => getNextPlan(context, user),
    );

    app.get(
        '/groups/:id/events',
        {
            schema: {
                summary: "List a group's events",
                params: idParamsSchema,
                querystring: groupEventQuerySchema,
                response: pageResponse,
            },
        },
        ({ context, user, params, query }) => listGroupEvents(context, user, params.id, query),
    );

    app.get(
        '/offer-subscription',
        { schema: { summary: 'Get the opt-in to "One short" offers', response: subscriptionResponse } },
        ({ context, user }) => getOfferSubscription(context, user.id),
    );

    app.put(
        '/offer-subscription',
        {
            schema: {
                summary: 'Opt in to or out of "One short" offers',
                body: offerSubscriptionSchema,
                response: subscriptionResponse,
            },
        },
        ({ context, user, body }) => setOfferSubscription(context, user.id, body.isSubscribed),
    );
}
