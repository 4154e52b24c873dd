import { ownUserSchema } from '@sevenish/core/accounts/schemas';
import { DAY_MS } from '@sevenish/core/common/durations';
import { ZipFile } from 'yazl';
import { presentOwnUser } from '../accounts/profile.js';
import { getStoragePath } from '../files/storage.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { consumeQuota } from '../platform/quotas.js';
import { USER_DATA } from './userData.js';

const EXPORT_QUOTA = {
    name: 'exports',
    limit: 10,
    windowMs: DAY_MS,
    message: "You've exported your data 10 times today. Try again tomorrow.",
};

const README_TEXT = `Your Sevenish data

data.json lists what Sevenish holds about you. Times are in UTC, and amounts are in a currency's smallest unit.
The files folder has the photos and documents that you uploaded.

Other people's messages and details are not included.
`;

/** Rows that belong to the member through a row of another section. */
const RELATED_DATA = [
    {
        section: 'earlierMessageVersions',
        key: 'messageRevisions.messageId',
        columns: ['messageId', 'body', 'fileId', 'replacedAt'],
        listIds: (data) => data.messages.map((message) => message.id),
    },
    {
        section: 'creditEntries',
        key: 'creditEntries.balanceId',
        columns: ['balanceId', 'kind', 'deltaMinor', 'reason', 'createdAt'],
        listIds: (data) => data.creditBalances.map((balance) => balance.id),
    },
    {
        section: 'paymentAttempts',
        key: 'paymentAttempts.chargeId',
        columns: ['chargeId', 'orderId', 'status', 'createdAt'],
        listIds: (data) => data.charges.map((charge) => charge.id),
    },
    {
        section: 'logEntriesAboutMe',
        key: 'logEntries.subjectId',
        columns: ['groupId', 'action', 'at'],
        listIds: (data) => [data.profile.id],
    },
    {
        section: 'groups',
        key: 'groups.id',
        columns: ['id', 'name'],
        listIds: (data) => data.memberships.map((membership) => membership.groupId),
    },
    {
        section: 'events',
        key: 'events.id',
        columns: ['id', 'title', 'startsAt'],
        listIds: (data) => data.rsvps.map((rsvp) => rsvp.eventId),
    },
];

function listRows(context, key, columns, ids) {
    const [tableName] = key.split('.');
    return context.db.selectFrom(tableName).select(columns).where(isAnyOf(key, ids)).execute();
}

async function collectUserData(context, user) {
    const profile = ownUserSchema.parse(await presentOwnUser(context, user));
    const data = { profile: { ...profile, termsAcceptedAt: user.termsAcceptedAt } };
    for (const [key, { section, columns }] of Object.entries(USER_DATA)) {
        if (section) {
            data[section] = await listRows(context, key, columns, [user.id]);
        }
    }
    for (const { section, key, columns, listIds } of RELATED_DATA) {
        data[section] = await listRows(context, key, columns, listIds(data));
    }
    return data;
}

/** Returns a stream of a ZIP archive with the member's records and uploads. */
export async function createExportArchive(context, user) {
    await consumeQuota(context, EXPORT_QUOTA, user.id);
    const data = await collectUserData(context, user);

    const archive = new ZipFile();
    archive.on('error', (error) => archive.outputStream.destroy(error));
    archive.addBuffer(Buffer.from(README_TEXT), 'README.txt');
    archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
    for (const file of data.files) {
        archive.addFile(getStoragePath(context, file.id), `files/${file.id}-${file.name}`, { compress: false });
    }
    archive.end();
    return archive.outputStream;
}
