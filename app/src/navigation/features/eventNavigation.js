import { NextUpCard } from '../../components/events/NextUpCard';
import { deferComponent } from '../deferComponent';

export const eventNavigation = {
    memberRoutes: [
        { name: 'Plans', path: 'plans', component: deferComponent('PlansScreen') },
        { name: 'CreateEvent', path: 'events/new', component: deferComponent('CreateEventScreen') },
        { name: 'Event', path: 'events/:eventId', component: deferComponent('EventScreen') },
        { name: 'EditEvent', path: 'events/:eventId/edit', component: deferComponent('EditEventScreen') },
        {
            name: 'EventAttendees',
            path: 'events/:eventId/attendees',
            component: deferComponent('EventAttendeesScreen'),
        },
        { name: 'EventInvite', path: 'events/:eventId/invite', component: deferComponent('EventInviteScreen') },
        { name: 'GroupEvents', path: 'groups/:groupId/events', component: deferComponent('GroupEventsScreen') },
    ],
    slots: {
        'discover.top': [NextUpCard],
        'profile.rows': [deferComponent('PlansRow')],
        'settings.rows': [deferComponent('OfferSubscriptionRow')],
        'group.sections': [deferComponent('GroupEventsSection')],
        'thread.cards': [{ kind: 'event', Card: deferComponent('ThreadEventCard') }],
        'thread.settings': [deferComponent('LeaveThreadRow')],
        'invite.targets': [{ kind: 'event', getRoute: (eventId) => ({ name: 'Event', params: { eventId } }) }],
    },
};
