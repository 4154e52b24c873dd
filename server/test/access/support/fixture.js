import { DAY_MS } from '@sevenish/core/common/durations';
import {
    payCharge,
    sendPosition,
    setLocationSharing,
    setUpBusiness,
    shareDocument,
} from '@sevenish/dev/client/business';
import { markThreadRead, sendMessageAs } from '@sevenish/dev/client/messages';
import { createBond } from '@sevenish/test/scenarios/bonds';
import {
    BUSINESS_DETAILS,
    changeCredit,
    createBusinessGroup,
    createCharge,
    startEventWith,
} from '@sevenish/test/scenarios/business';
import { answerEventForAll, createEvent, getEvent, getFutureTime } from '@sevenish/test/scenarios/events';
import { buildPdfUpload } from '@sevenish/test/scenarios/files';
import { addMembers, createGroup, createGroupInvite, joinGroup, manageMember } from '@sevenish/test/scenarios/groups';
import { CITY_CENTER, generateEmail, readLatestCode } from '@sevenish/test/scenarios/members';
import { decideReport, sendReport } from '@sevenish/test/scenarios/moderation';
import { castVotes, createProposal, requestBondWithProposal } from '@sevenish/test/scenarios/proposals';
import { createTournament, enterTournament, generateNames } from '@sevenish/test/scenarios/tournaments';
import { createPeople } from './people.js';

async function createAccountRecords(server, { leader }) {
    const [signInEmail, newEmail] = [generateEmail(), generateEmail()];
    await server.anonymous.post('/auth/code', { email: signInEmail });
    await leader.post('/me/email/code', { email: newEmail });
    return {
        signIn: { email: signInEmail, code: readLatestCode(server, signInEmail) },
        emailChange: { email: newEmail, code: readLatestCode(server, newEmail) },
        session: (await leader.get('/sessions')).items[0],
        calendarFeed: await leader.post('/calendar-feed'),
    };
}

async function createBonds({ leader, staff, friend, blocked, applicant, newcomer, deleted, suspended }) {
    const bond = await createBond(leader, friend);
    await createBond(staff, friend);
    await createBond(leader, deleted);
    await createBond(leader, suspended);
    return {
        bond,
        privateProposal: await createProposal(friend, bond.threadId),
        blockedBond: await createBond(leader, blocked),
        incomingRequest: await requestBondWithProposal(applicant, leader),
        outgoingRequest: await leader.post('/bonds', { addresseeId: newcomer.id }),
    };
}

async function createMatch({ leader }, club, players, overrides) {
    const teams = [{ name: 'Reds' }, { name: 'Blues' }];
    const match = await createEvent(leader, { groupId: club.id, format: 'team_match', teams, ...overrides });
    await answerEventForAll(players, match, 'going');
    return match;
}

async function createClub(server, people) {
    const { leader, staff, member, teammate, removed, deleted, suspended, applicant } = people;
    const players = [member, teammate, removed, deleted, suspended];
    const club = await createGroup(leader, { type: 'private', hobby: 'Football' });
    await addMembers(leader, club, [staff, ...players]);
    await manageMember(leader, club, staff, 'promote');
    await joinGroup(applicant, club);

    const attachment = await teammate.uploadFile('attachment', buildPdfUpload());
    await sendMessageAs(teammate, club.threadId, 'Court rules', { fileId: attachment.id });
    await sendMessageAs(deleted, club.threadId, 'Court one is wet');
    await sendMessageAs(suspended, club.threadId, 'Court two is mine');
    const proposal = await createProposal(member, club.threadId);
    await castVotes(players, proposal);

    server.clock.advanceBy(-3 * DAY_MS);
    const pastMatch = await createMatch(people, club, players, { startsAt: getFutureTime(-2) });
    server.clock.reset();
    return {
        club,
        attachment,
        proposal,
        pastMatch,
        match: await createMatch(people, club, players, { maxGuests: 2 }),
        message: await sendMessageAs(member, club.threadId, 'Court three is free'),
        invite: await createGroupInvite(leader, club),
    };
}

/** Makes `customer` read, react and vote, none of which may reveal them to another customer. */
async function createSchoolChat(leader, school, customer) {
    const announcement = await sendMessageAs(leader, school.threadId, 'Term starts on Monday');
    await customer.put(`/messages/${announcement.id}/reaction`, { emoji: '👍' });
    const socket = await customer.openSocket();
    await markThreadRead(socket, school.threadId);
    await socket.close();
    const schoolProposal = await createProposal(leader, school.threadId);
    await castVotes([customer], schoolProposal);
    return { announcement, schoolProposal };
}

async function createSchool(server, { leader, staff, customer, otherCustomer, removed, deleted, otherOwner }) {
    await setUpBusiness(otherOwner, BUSINESS_DETAILS);
    await setUpBusiness(leader, BUSINESS_DETAILS);
    const school = await createBusinessGroup(leader);
    await addMembers(leader, school, [staff, customer, otherCustomer, removed, deleted]);
    await manageMember(leader, school, staff, 'promote');

    const business = { owner: leader, group: school };
    const paidCharge = await createCharge({ ...business, customer });
    await payCharge(customer, paidCharge);
    await changeCredit({ ...business, customer: otherCustomer }, 'cash', 5000);
    await changeCredit({ ...business, customer: deleted }, 'cash', 5000);

    const lesson = await startEventWith(server, business, [customer, otherCustomer, removed]);
    await leader.put(`/events/${lesson.id}/attendees/${otherCustomer.id}/check-in`, { isCheckedIn: true });
    for (const sharer of [customer, otherCustomer, removed]) {
        await setLocationSharing(sharer, lesson, true);
    }
    await sendPosition(otherCustomer, lesson, CITY_CENTER);
    return {
        school,
        lesson,
        paidCharge,
        otherSchool: await createBusinessGroup(otherOwner),
        unpaidCharge: await createCharge({ ...business, customer }),
        balance: (await customer.get('/credits')).items[0],
        task: await leader.post(`/groups/${school.id}/tasks`, { title: 'Order balls' }),
        sharedDocument: await shareDocument(leader, school, buildPdfUpload()),
        staffDocument: await shareDocument(leader, school, buildPdfUpload(), 'staff'),
        ...(await createSchoolChat(leader, school, otherCustomer)),
    };
}

async function createPublicRecords({ leader, member, minor, deleted, suspended }) {
    const publicGroup = await createGroup(leader, { minAge: 13 });
    await addMembers(leader, publicGroup, [minor, deleted, suspended]);
    const publicEvent = await createEvent(leader, { minAge: 13, maxAge: 99 });
    await answerEventForAll([member, minor, deleted, suspended], publicEvent, 'going');
    return { publicGroup, publicEvent: await getEvent(leader, publicEvent) };
}

async function createChessTournament(leader, players, overrides) {
    const settings = { hasPublicPage: true };
    const tournament = await createTournament(leader, { hobby: 'Chess', settings, ...overrides });
    for (const player of players) {
        await enterTournament(tournament, player);
    }
    const { publicUrl } = await tournament.drawAllEntrants({ kind: 'swiss' });
    return { id: tournament.event.id, publicToken: publicUrl.split('/').at(-1) };
}

async function createTournaments(people, { club, school }) {
    const { leader, member, teammate, customer, otherCustomer, minor, deleted, suspended } = people;
    const openCup = await createTournament(leader, { groupId: club.id, names: generateNames(3) });
    const entrant = await enterTournament(openCup, member, 'Harbour Rovers');
    await answerEventForAll([teammate], openCup.event, 'going');
    await openCup.post('/check-in', { includesEveryone: true });

    const drawnCup = await createTournament(leader, { groupId: club.id, names: generateNames(4) });
    await drawnCup.drawAllEntrants({ kind: 'knockout' });

    const swiss = await createTournament(leader, { groupId: club.id, names: generateNames(4) });
    await swiss.drawAllEntrants({ kind: 'swiss', roundCount: 3 });
    await swiss.playMatches();
    return {
        openCup: { id: openCup.event.id, entrant, settings: await openCup.get() },
        drawnCup: { id: drawnCup.event.id, match: (await drawnCup.listReadyMatches())[0] },
        swiss: swiss.event,
        schoolChess: await createChessTournament(leader, [customer, otherCustomer], {
            groupId: school.id,
            settings: { hasPublicPage: true, entrantKind: 'individual' },
        }),
        publicChess: await createChessTournament(leader, [teammate, minor, deleted, suspended], { minAge: 13 }),
    };
}

/** Runs last, so that each of these people has left traces in every feature. */
async function revokeAccess({ leader, member, teammate, blocked, removed, deleted, suspended, moderator }, records) {
    await leader.post('/blocks', { blockedId: blocked.id });
    await manageMember(leader, records.club, removed, 'remove');
    await manageMember(leader, records.school, removed, 'remove');
    await deleted.post('/me/deletion');
    await decideReport(moderator, await sendReport(member, 'user', suspended), ['suspend_member']);
    return { report: await sendReport(teammate, 'message', records.message) };
}

/** Creates the people and records that the table's rows refer to, through the API. */
export async function createFixture(server) {
    const people = await createPeople(server);
    const records = {
        ...(await createAccountRecords(server, people)),
        ...(await createBonds(people)),
        ...(await createClub(server, people)),
        ...(await createSchool(server, people)),
        ...(await createPublicRecords(people)),
    };
    const tournaments = await createTournaments(people, records);
    const { report } = await revokeAccess(people, records);
    return { server, people, report, ...records, ...tournaments };
}
