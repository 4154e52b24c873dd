import { accountsFeature } from './accounts/feature.js';
import { businessFeature } from './business/feature.js';
import { chatFeature } from './chat/feature.js';
import { dataRightsFeature } from './dataRights/feature.js';
import { eventsFeature } from './events/feature.js';
import { filesFeature } from './files/feature.js';
import { groupsFeature } from './groups/feature.js';
import { mapFeature } from './map/feature.js';
import { moderationFeature } from './moderation/feature.js';
import { noticesFeature } from './notices/feature.js';
import { peopleFeature } from './people/feature.js';
import { placesFeature } from './places/feature.js';
import { platformFeature } from './platform/feature.js';
import { proposalsFeature } from './proposals/feature.js';
import { tournamentsFeature } from './tournaments/feature.js';

/** In dependency order: a feature imports only those before it, and hooks run in this order. */
export const FEATURES = [
    platformFeature,
    placesFeature,
    accountsFeature,
    noticesFeature,
    filesFeature,
    chatFeature,
    peopleFeature,
    groupsFeature,
    eventsFeature,
    mapFeature,
    proposalsFeature,
    tournamentsFeature,
    businessFeature,
    moderationFeature,
    dataRightsFeature,
];
