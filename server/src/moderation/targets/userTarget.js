import { peopleRefusals } from '@sevenish/core/people/refusals';
import { listUserHobbies } from '../../accounts/hobbies.js';
import { findUser } from '../../accounts/users.js';
import { setProfilePhoto } from '../../files/profilePhoto.js';
import { selectBondsWith } from '../../people/bonds/bondQueries.js';
import { invalidateForUsers } from '../../platform/live/liveUpdates.js';
import { presentPastContact, selectPastContacts } from '../pastContacts.js';
import { collectThreadEvidence } from './threadEvidence.js';
import { findVisiblePerson } from './visiblePerson.js';

const REPLACEMENT_NAME = 'Sevenish member';

/** A past contact stays reportable after they block the reporter or ask for deletion. */
async function loadReportablePerson(context, reporter, userId) {
    const person = await findVisiblePerson(context, reporter, userId);
    if (person) {
        return person;
    }
    const contact = await selectPastContacts(context, reporter.id)
        .where('users.id', '=', userId)
        .executeTakeFirstOrThrow(peopleRefusals.memberNotFound);
    return presentPastContact(contact);
}

async function loadTarget(context, reporter, userId) {
    const person = await loadReportablePerson(context, reporter, userId);
    return { record: await findUser(context, userId), subjectId: userId, person, title: person.displayName };
}

async function collectEvidence(tx, user, reporter) {
    const hobbies = await listUserHobbies(tx, user.id);
    const bonds = await selectBondsWith(tx, reporter.id, [user.id]).orderBy('createdAt').execute();
    const requests = bonds.filter((bond) => bond.requesterId === user.id);
    const profileEntries = [
        { field: 'name', body: user.displayName },
        { field: 'photo', fileId: user.photoFileId },
        { field: 'bio', body: user.bio },
        { field: 'hobbies', body: hobbies.map((hobby) => hobby.name).join(', ') },
        ...requests.map((bond) => ({ field: 'request_note', body: bond.note, sentAt: bond.createdAt })),
    ].map((entry) => ({ ...entry, authorId: user.id }));
    const threadId = bonds.find((bond) => bond.threadId)?.threadId;
    return threadId ? [...profileEntries, ...(await collectThreadEvidence(tx, threadId))] : profileEntries;
}

async function removeContent(tx, user) {
    await tx.db
        .updateTable('users')
        .set({ displayName: REPLACEMENT_NAME, bio: '' })
        .where('id', '=', user.id)
        .execute();
    // This also runs the user.changed hooks.
    await setProfilePhoto(tx, user.id, null);
    await invalidateForUsers(tx, [user.id], ['/me']);
}

export const userTarget = { loadTarget, collectEvidence, findContent: findUser, removeContent };
