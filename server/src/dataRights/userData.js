/**
 * Every foreign key to `users`, as "table.column". A test compares this list with the schema.
 *
 * - `section`, `columns`: where the member's rows go in the export, and which columns. Columns that hold
 *   another member's private data, or a secret, are left out.
 * - `omitReason`: why nothing is exported.
 * - `isRetained`: after erasure the row stays without the member. Other rows are deleted.
 */
export const USER_DATA = {
    'userHobbies.userId': { omitReason: 'The profile section lists hobbies by name.' },
    'discoverEntries.userId': { omitReason: 'A search index that is derived from the profile.' },
    'idempotencyKeys.userId': { omitReason: 'Copies of responses, kept for a day.' },
    'blocks.blockerId': { section: 'blocks', columns: ['blockedId', 'createdAt'] },
    'blocks.blockedId': { omitReason: "The blocker's private data." },
    'sessions.userId': { section: 'devices', columns: ['deviceName', 'createdAt'] },
    'files.ownerId': {
        section: 'files',
        columns: ['id', 'purpose', 'name', 'mimeType', 'sizeBytes', 'createdAt'],
        isRetained: true,
    },

    'notices.userId': { section: 'notices', columns: ['kind', 'createdAt', 'readAt'] },
    'notices.actorId': { omitReason: "The recipient's private data.", isRetained: true },
    'noticeMutes.userId': { section: 'mutedNotices', columns: ['channel', 'category'] },
    'digestCooldowns.userId': { section: 'digestCooldowns', columns: ['expiresAt'] },
    'pushTokens.userId': { section: 'pushTokens', columns: ['platform'] },

    'threadMemberships.userId': {
        section: 'threads',
        columns: ['threadId', 'isModerator', 'isSilenced', 'isMuted', 'lastReadAt', 'leftAt'],
    },
    'messages.senderId': {
        section: 'messages',
        columns: ['id', 'threadId', 'body', 'fileId', 'meetup', 'lineKind', 'sentAt', 'editedAt', 'deletedAt'],
        isRetained: true,
    },
    'messageReactions.userId': { section: 'reactions', columns: ['messageId', 'emoji'] },

    'bonds.requesterId': { section: 'bondsRequested', columns: ['addresseeId', 'status', 'note', 'createdAt'] },
    'bonds.addresseeId': { section: 'bondsReceived', columns: ['requesterId', 'status', 'createdAt', 'respondedAt'] },

    'groups.leaderId': {
        section: 'groupsLed',
        columns: ['id', 'name', 'description', 'type', 'areaLabel', 'lat', 'lng', 'createdAt', 'closedAt'],
        isRetained: true,
    },
    'memberships.userId': {
        section: 'memberships',
        columns: ['groupId', 'role', 'status', 'requestNote', 'shareLocation', 'isListed', 'joinedAt', 'bannedAt'],
    },
    'logEntries.actorId': { section: 'logEntries', columns: ['groupId', 'action', 'at'], isRetained: true },
    'invites.inviterId': { section: 'invitesSent', columns: ['groupId', 'eventId', 'createdAt', 'usedAt'] },
    'invites.inviteeUserId': { section: 'invitesReceived', columns: ['groupId', 'eventId', 'createdAt'] },
    'invites.usedById': { section: 'invitesUsed', columns: ['groupId', 'eventId', 'usedAt'], isRetained: true },

    'events.creatorId': {
        section: 'eventsCreated',
        columns: ['id', 'title', 'description', 'startsAt', 'endsAt', 'venueLabel', 'lat', 'lng', 'cancelledAt'],
        isRetained: true,
    },
    'eventSeries.goingHostId': { section: 'seriesAttended', columns: ['frequency', 'anchorDate'], isRetained: true },
    'eventHosts.userId': { section: 'eventsHosted', columns: ['eventId'] },
    'eventInvitees.userId': { section: 'eventInvitations', columns: ['eventId'] },
    'eventRemovals.userId': { section: 'eventRemovals', columns: ['eventId'] },
    'rsvps.userId': { section: 'rsvps', columns: ['eventId', 'answer', 'guestNames', 'teamId', 'checkedInAt'] },
    'offerSubscriptions.userId': { section: 'oneShortSubscriptions', columns: ['userId'] },
    'eventOffers.userId': { section: 'oneShortOffers', columns: ['eventId', 'offeredAt'] },
    'calendarFeeds.userId': { section: 'calendarFeeds', columns: ['userId'] },

    'proposals.proposerId': {
        section: 'proposals',
        columns: ['id', 'threadId', 'title', 'outcome', 'createdAt'],
        isRetained: true,
    },
    'proposalOptions.authorId': {
        section: 'proposalOptions',
        columns: ['id', 'proposalId', 'label', 'lat', 'lng', 'startsAt'],
        isRetained: true,
    },
    'proposalVotes.userId': { section: 'proposalVotes', columns: ['optionId', 'answer'] },

    'entrants.captainId': {
        section: 'tournamentEntries',
        columns: ['id', 'eventId', 'name', 'status'],
        isRetained: true,
    },
    'entrantPlayers.userId': { section: 'tournamentTeams', columns: ['eventId', 'entrantId', 'joinedAt'] },
    'entrantInvites.userId': { section: 'tournamentTeamInvites', columns: ['entrantId'] },
    'tournamentScorers.userId': { section: 'tournamentsScored', columns: ['eventId'] },
    'tournamentHistory.actorId': {
        section: 'tournamentChanges',
        columns: ['eventId', 'action', 'matchNumber', 'at'],
        isRetained: true,
    },

    'businesses.ownerId': {
        section: 'businesses',
        columns: ['id', 'name', 'category', 'country', 'payoutAccountRef', 'status', 'createdAt'],
        isRetained: true,
    },
    'charges.customerId': {
        section: 'charges',
        columns: [
            'id',
            'groupId',
            'amountMinor',
            'currency',
            'description',
            'status',
            'createdAt',
            'paidAt',
            'refundedAt',
        ],
        isRetained: true,
    },
    'creditBalances.customerId': {
        section: 'creditBalances',
        columns: ['id', 'businessId', 'currency', 'balanceMinor'],
        isRetained: true,
    },
    'tasks.assigneeId': { section: 'tasks', columns: ['groupId', 'title', 'dueAt', 'status'], isRetained: true },
    'documents.uploaderId': { section: 'documents', columns: ['groupId', 'fileId', 'createdAt'], isRetained: true },
    'livePositions.userId': { section: 'livePositions', columns: ['eventId', 'lat', 'lng', 'at'] },

    'reports.reporterId': {
        section: 'reportsSent',
        columns: ['targetKind', 'reason', 'details', 'createdAt', 'closedAt'],
        isRetained: true,
    },
    'reports.subjectId': { omitReason: "The reporter's private data.", isRetained: true },
    'reports.moderatorId': { section: 'reportsDecided', columns: ['actions', 'closedAt'], isRetained: true },
    'reportEvidence.authorId': { omitReason: 'It would reveal the reporter.', isRetained: true },
};
