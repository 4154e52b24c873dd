import { api } from './api';

/** The reads that a write to an event affects. The server itself refreshes a group's page. */
export const EVENT_PATHS = ['/events', '/plans'];

export const eventQueries = {
    event: (eventId) => ({ path: `/events/${eventId}` }),
    attendees: (eventId, params) => ({ path: `/events/${eventId}/attendees`, params }),
    players: (eventId) => ({ path: `/events/${eventId}/players` }),
    bondSuggestions: (eventId) => ({ path: `/events/${eventId}/bond-suggestions` }),
    groupEvents: (groupId, params) => ({ path: `/groups/${groupId}/events`, params }),
    plans: (view) => ({ path: '/plans', params: { view } }),
    nextPlan: { path: '/plans/next' },
    calendarFeed: { path: '/calendar-feed' },
    offerSubscription: { path: '/offer-subscription' },
};

export const getCalendarFile = (event) => ({
    path: `/events/${event.id}/calendar.ics`,
    name: `${event.title}.ics`,
    mimeType: 'text/calendar',
});

export const createEvent = (input) => api.post('/events', input);

export const updateEvent = (eventId, changes) => api.patch(`/events/${eventId}`, changes);

export const cancelEvent = (eventId, cancellation) => api.post(`/events/${eventId}/cancel`, cancellation);

export const repeatEvent = (eventId) => api.post(`/events/${eventId}/repeat`);

export const answerEvent = (eventId, rsvp) => api.post(`/events/${eventId}/rsvp`, rsvp);

export const inviteToEvent = (eventId, userIds) => api.post(`/events/${eventId}/invitees`, { userIds });

export const nudgeUnanswered = (eventId) => api.post(`/events/${eventId}/nudge`);

export const offerFreePlaces = (eventId) => api.post(`/events/${eventId}/offers`);

export const setCheckIn = (eventId, { userId, isCheckedIn }) =>
    api.put(`/events/${eventId}/attendees/${userId}/check-in`, { isCheckedIn });

export const checkInWalkIn = (eventId, { userId, raisesCapacity }) =>
    api.post(`/events/${eventId}/attendees/${userId}/walk-in`, { raisesCapacity });

export const leaveEventThread = (threadId) => api.post(`/event-threads/${threadId}/leave`);

export const removeAttendee = (eventId, { userId, scope }) =>
    api.post(`/events/${eventId}/attendees/${userId}/remove`, { scope });

export const setPlayerTeam = (eventId, { userId, teamId }) =>
    api.put(`/events/${eventId}/players/${userId}/team`, { teamId });

export const balanceMatch = (eventId) => api.post(`/events/${eventId}/balance`);

export const recordResult = (eventId, result) => api.put(`/events/${eventId}/result`, result);

export const createCalendarFeed = () => api.post('/calendar-feed');

export const revokeCalendarFeed = () => api.delete('/calendar-feed');

export const setOfferSubscription = (isSubscribed) => api.put('/offer-subscription', { isSubscribed });
