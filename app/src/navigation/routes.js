import { accountNavigation } from './features/accountNavigation';
import { businessNavigation } from './features/businessNavigation';
import { chatNavigation } from './features/chatNavigation';
import { dataRightsNavigation } from './features/dataRightsNavigation';
import { eventNavigation } from './features/eventNavigation';
import { groupNavigation } from './features/groupNavigation';
import { mapNavigation } from './features/mapNavigation';
import { noticeNavigation } from './features/noticeNavigation';
import { peopleNavigation } from './features/peopleNavigation';
import { proposalNavigation } from './features/proposalNavigation';
import { safetyNavigation } from './features/safetyNavigation';
import { settingsNavigation } from './features/settingsNavigation';
import { tournamentNavigation } from './features/tournamentNavigation';

// The order of the features sets the order of the tabs, and the first route of a stack is its start screen.
const FEATURES = [
    accountNavigation,
    peopleNavigation,
    mapNavigation,
    groupNavigation,
    chatNavigation,
    settingsNavigation,
    noticeNavigation,
    eventNavigation,
    proposalNavigation,
    tournamentNavigation,
    businessNavigation,
    safetyNavigation,
    dataRightsNavigation,
];

const collectEntries = (sectionName) => FEATURES.flatMap((feature) => feature[sectionName] ?? []);

// A route is `{ name, path, component }`. A tab also has a filled Ionicons `icon` and an optional `Badge`.
export const TAB_ROUTES = collectEntries('tabs');
export const SIGNED_OUT_ROUTES = collectEntries('signedOutRoutes');
export const SETUP_ROUTES = collectEntries('setupRoutes');
export const PENDING_DELETION_ROUTES = collectEntries('pendingDeletionRoutes');
export const SUSPENSION_ROUTES = collectEntries('suspensionRoutes');
export const MEMBER_ROUTES = collectEntries('memberRoutes');

/** Context providers around a member's screens. */
export const MEMBER_PROVIDERS = collectEntries('providers');

/** Components that stay mounted beside a member's screens and may navigate, such as notification listeners. */
export const MEMBER_COMPANIONS = collectEntries('companions');

function collectSlots() {
    const entriesBySlot = {};
    for (const [name, entries] of FEATURES.flatMap((feature) => Object.entries(feature.slots ?? {}))) {
        entriesBySlot[name] = [...(entriesBySlot[name] ?? []), ...entries];
    }
    return entriesBySlot;
}

export const MEMBER_SLOTS = collectSlots();
