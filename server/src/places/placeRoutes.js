import { createPageSchema } from '@sevenish/core/common/schemas';
import {
    pointQuerySchema,
    pointTimeZoneSchema,
    townLabelQuerySchema,
    townLabelSchema,
    townSchema,
    townSearchQuerySchema,
} from '@sevenish/core/places/schemas';
import { createSinglePage } from '../platform/database/pagination.js';
import { presentDistinctTowns, presentTown } from './presentTowns.js';
import { getTimeZone } from './timeZones.js';
import { findNearestTown, listLabelTowns } from './towns.js';
import { searchTowns } from './townSearch.js';

// Profile setup calls these routes, so they need a session but no profile.
const buildOptions = (summary, querystring, responseSchema) => ({
    config: { access: 'session' },
    schema: { summary, querystring, response: { 200: responseSchema } },
});

export function registerPlaceRoutes(app) {
    app.get(
        '/towns',
        buildOptions('Search towns by name', townSearchQuerySchema, createPageSchema(townSchema)),
        ({ query }) => createSinglePage(presentDistinctTowns(searchTowns(query.query))),
    );

    app.get('/towns/nearest', buildOptions('Get the town at a point', pointQuerySchema, townSchema), ({ query }) =>
        presentTown(findNearestTown(query)),
    );

    app.get(
        '/towns/labels',
        buildOptions('List the largest towns around a point', townLabelQuerySchema, createPageSchema(townLabelSchema)),
        ({ query: { radiusKm, ...center } }) => createSinglePage(listLabelTowns(center, radiusKm)),
    );

    app.get(
        '/time-zone',
        buildOptions('Get the time zone at a point', pointQuerySchema, pointTimeZoneSchema),
        ({ query }) => ({ timeZone: getTimeZone(query) }),
    );
}
