import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { createBond } from '../../client/bonds.js';
import { signUpMember } from '../../client/members.js';
import { sendMessageAs } from '../../client/messages.js';
import { DEMO_CITY } from '../city.js';

const sendReport = (reporter, targetKind, target, fields) =>
    reporter.post('/reports', { targetKind, targetId: target.id, ...fields });

/** The reported members are not discoverable and belong to nothing else, so deciding a report spoils no other screen. */
const createSubject = (server, displayName, bio) =>
    signUpMember(server, {
        email: `${displayName.toLowerCase().replaceAll(' ', '.')}@demo.sevenish.example`,
        displayName,
        bio,
        birthDate: '1984-06-12',
        hobbies: [{ name: 'Running' }],
        homePoint: DEMO_CITY.point,
        cityLabel: DEMO_CITY.name,
        discoverable: false,
    });

async function seedSuspension(server, { member, moderator }) {
    const subject = await createSubject(
        server,
        'Sevenish Support',
        'Send me your sign-in code to verify your account.',
    );
    await subject.post('/bonds', { addresseeId: member.id, note: 'Your account needs verifying today.' });
    const report = await sendReport(member, 'user', subject, { reason: 'impersonation', shouldBlock: true });
    server.clock.advanceBy(HOUR_MS);
    await moderator.post(`/moderation/reports/${report.id}/decision`, { actions: ['suspend_member'] });
    return { report, subject };
}

async function seedFormerBond(server, member) {
    const bond = await createBond(await createSubject(server, 'Callum Frost', 'Moving to Leeds soon.'), member);
    await member.delete(`/bonds/${bond.id}`);
}

async function seedMessageReport(server, reporter) {
    const subject = await createSubject(server, 'Dean Mercer', 'Training for the half marathon.');
    const { threadId } = await createBond(subject, reporter);
    const sendText = (sender, text) => {
        server.clock.advanceBy(4 * MINUTE_MS);
        return sendMessageAs(sender, threadId, text);
    };
    await sendText(subject, 'Good run today. Drink at mine later?');
    await sendText(reporter, "No thanks, I'm only here for the running.");
    const deletedMessage = await sendText(subject, "Don't ignore me. Which street are you on?");
    await subject.delete(`/messages/${deletedMessage.id}`);
    await sendText(reporter, 'Please stop messaging me.');
    const message = await sendText(subject, "I'll just wait for you at the track then.");
    await subject.patch(`/messages/${message.id}`, { body: 'No problem, see you around.' });
    const details = "He won't take no for an answer, and keeps changing what he wrote.";
    return sendReport(reporter, 'message', message, { reason: 'harassment', details, shouldBlock: true });
}

async function seedChildSafetyReport(server, reporter) {
    const subject = await createSubject(server, 'Gary Stokes', 'Private coaching for juniors. No parents needed.');
    const details = 'He has been asking the juniors at our club for their phone numbers.';
    return sendReport(reporter, 'user', subject, { reason: 'child_safety', details });
}

/** Returns `suspendedEmail` and `reports`: the open `childSafety`, `message` and `group` ones, and a `closed` one. */
export async function seed({ server, accounts, adults, groups }) {
    server.clock.advanceBy(-9 * DAY_MS);
    await seedFormerBond(server, accounts.member);
    const suspension = await seedSuspension(server, { member: adults[0], moderator: accounts.moderator });

    server.clock.setNow(Date.now() - 20 * HOUR_MS);
    const message = await seedMessageReport(server, adults[1]);
    server.clock.setNow(Date.now() - 5 * HOUR_MS);
    const group = await sendReport(adults[2], 'group', groups.photography, {
        reason: 'other',
        details: "I asked to join last week and haven't heard back.",
    });
    server.clock.setNow(Date.now() - 25 * MINUTE_MS);
    const childSafety = await seedChildSafetyReport(server, accounts.organiser);
    return {
        reports: { childSafety, message, group, closed: suspension.report },
        suspendedEmail: suspension.subject.email,
    };
}
