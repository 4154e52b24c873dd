import { GroupEventsSection } from '../../components/events/GroupEventsSection';
import { NextUpCard } from '../../components/events/NextUpCard';
import { OfferSubscriptionRow } from '../../components/events/OfferSubscriptionRow';
import { PlansRow } from '../../components/events/PlansRow';
import { ThreadEventCard } from '../../components/events/ThreadEventCard';
import { CreateEventScreen } from '../../screens/events/CreateEventScreen';
import { EditEventScreen } from '../../screens/events/EditEventScreen';
import { EventAttendeesScreen } from '../../screens/events/EventAttendeesScreen';
import { EventInviteScreen } from '../../screens/events/EventInviteScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { GroupEventsScreen } from '../../screens/events/GroupEventsScreen';
import { PlansScreen } from '../../screens/events/PlansScreen';

export const eventNavigation = {
    memberRoutes: [
        { name: 'Plans', path: 'plans', component: PlansScreen },
        { name: 'CreateEvent', path: 'events/new', component: CreateEventScreen },
        { name: 'Event', path: 'events/:eventId', component: EventScreen },
        { name: 'EditEvent', path: 'events/:eventId/edit', component: EditEventScreen },
        { name: 'EventAttendees', path: 'events/:eventId/attendees', component: EventAttendeesScreen },
        { name: 'EventInvite', path: 'events/:eventId/invite', component: EventInviteScreen },
        { name: 'GroupEvents', path: 'groups/:groupId/events', component: GroupEventsScreen },
    ],
    slots: {
        'discover.top': [NextUpCard],
        'profile.rows': [PlansRow],
        'settings.rows': [OfferSubscriptionRow],
        'group.sections': [GroupEventsSection],
        'thread.cards': [{ kind: 'event', Card: ThreadEventCard }],
        'invite.targets': [{ kind: 'event', getRoute: (eventId) => ({ name: 'Event', params: { eventId } }) }],
    },
};
