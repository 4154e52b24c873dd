import { sendMessage } from '@sevenish/dev/client/messages';
import { confirmDialog, findButton, findField, findText, pressButton } from '../browser/actions.js';
import {
    attachFile,
    chooseMessageAction,
    findDeliveryMarks,
    openMessageMenu,
    sendText,
} from '../browser/chatActions.js';
import { expect, test } from '../browser/fixtures.js';
import { createBond } from '../scenarios/bonds.js';
import { createConnectedMembers, listMessages, postJoinLines, sendNumberedMessages } from '../scenarios/chat.js';
import { buildPhotoUpload } from '../scenarios/files.js';
import { addMembers, createGroup, manageMember } from '../scenarios/groups.js';

const findExactText = (page, text) => findText(page, text, { exact: true });

async function createBondedPair(server) {
    const [ana, ben] = await createConnectedMembers(server, ['Ana Silva', 'Ben Okoro']);
    const { threadId } = await createBond(ana, ben);
    return { ana, ben, threadId };
}

test('check 8: a message sent offline is delivered once and shown as sent', async ({ server, openApp }) => {
    const { ana, ben, threadId } = await createBondedPair(server);
    const page = await openApp(ana, `/threads/${threadId}`);
    await expect(findText(page, 'No messages yet')).toBeVisible();

    await page.context().setOffline(true);
    await sendText(page, 'Running ten minutes late');
    await expect(findDeliveryMarks(page, 'Waiting to send')).toHaveCount(1);
    expect(await listMessages(ben, threadId)).toEqual([]);

    await page.context().setOffline(false);
    await expect(findDeliveryMarks(page, 'Sent')).toHaveCount(1);
    await expect(findExactText(page, 'Running ten minutes late')).toHaveCount(1);
    expect(await listMessages(ben, threadId)).toMatchObject([{ body: 'Running ten minutes late' }]);
});

test('a photo attached offline survives a restart, is sent and opens in the viewer', async ({ server, openApp }) => {
    const { ana, ben, threadId } = await createBondedPair(server);
    const firstPage = await openApp(ana, `/threads/${threadId}`);
    const context = firstPage.context();
    await attachFile(firstPage, 'Photo', await buildPhotoUpload(), 'image/jpeg');
    await expect(findButton(firstPage, 'Remove attachment')).toBeVisible();
    await context.setOffline(true);
    await sendText(firstPage, 'The new court');
    await expect(findField(firstPage, 'Message')).toHaveValue('');

    await firstPage.close();
    await context.setOffline(false);
    const page = await context.newPage();
    await page.goto(`/app/threads/${threadId}`);

    await expect(findDeliveryMarks(page, 'Sent')).toHaveCount(1);
    expect(await listMessages(ben, threadId)).toMatchObject([{ body: 'The new court', attachmentType: 'image' }]);
    await pressButton(page, 'Open photo');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share photo')]);
    expect(download.suggestedFilename()).toBe('photo.jpg');
});

test('a club chats: mention, reply, react, edit, pin, delete and remove', async ({ server, openApp }) => {
    const [lena, max] = await createConnectedMembers(server, ['Lena Leader', 'Max Member']);
    const group = await createGroup(lena);
    await addMembers(lena, group, [max]);
    const [lenaPage, maxPage] = await Promise.all([
        openApp(lena, `/threads/${group.threadId}`),
        openApp(max, '/chats'),
    ]);
    await expect(findText(maxPage, 'Say hello')).toBeVisible();

    await findField(lenaPage, 'Message').pressSequentially('Tonight @ma');
    await expect(findText(maxPage, 'Lena is typing…')).toBeVisible();
    await pressButton(lenaPage, 'Max Member');
    await pressButton(lenaPage, 'Send');
    await maxPage.getByRole('img', { name: 'Mentions you' }).click();
    await expect(findText(maxPage, 'New messages')).toBeVisible();
    await expect(findDeliveryMarks(lenaPage, 'Read')).toHaveCount(1);

    await maxPage.getByRole('button', { name: 'Message options: Lena Leader' }).click();
    await pressButton(maxPage, 'Reply');
    await sendText(maxPage, 'Yes, at six');
    await expect(findButton(lenaPage, 'Reply to Lena Leader: Tonight @Max Member')).toBeVisible();

    await chooseMessageAction(maxPage, 'Yes, at six', 'Edit');
    await findField(maxPage, 'Message').fill('Yes, at seven');
    await pressButton(maxPage, 'Save edit');
    await openMessageMenu(lenaPage, 'Yes, at seven');
    await lenaPage.getByRole('checkbox', { name: 'React with 👍' }).click();
    await expect(findButton(maxPage, 'Reactions: 👍 1')).toBeVisible();

    await chooseMessageAction(lenaPage, 'Yes, at seven', 'Pin');
    await expect(findText(maxPage, 'Pinned message')).toBeVisible();
    await chooseMessageAction(lenaPage, 'Yes, at seven', 'Delete');
    await confirmDialog(lenaPage, 'Delete');
    await expect(findText(maxPage, 'This message was deleted')).toBeVisible();
    await expect(findText(maxPage, 'Yes, at seven')).toHaveCount(0);

    await manageMember(lena, group, max, 'remove');
    await expect(findText(maxPage, "This chat isn't available to you any more.")).toBeVisible();
});

test('search opens a long thread at the hit, and one tap returns to the latest', async ({ server, openApp }) => {
    const { ana, ben, threadId } = await createBondedPair(server);
    await sendNumberedMessages(ana.socket, threadId, 60);
    await sendMessage(ana.socket, threadId, 'Meet at the Café Olé');
    await sendNumberedMessages(ana.socket, threadId, 150);
    const page = await openApp(ana, `/threads/${threadId}`);
    await expect(findExactText(page, '150')).toBeInViewport();

    await pressButton(page, 'Search this chat');
    await findField(page, 'Search messages').fill('CAFE ole');
    await findText(page, 'Meet at the').click();
    await expect(findButton(page, 'Jump to latest')).toBeVisible();
    await expect(findExactText(page, 'Meet at the Café Olé')).toBeInViewport();

    await sendMessage(ben.socket, threadId, 'On my way');
    await pressButton(page, 'Jump to latest, 1');
    await expect(findExactText(page, 'On my way')).toBeInViewport();
});

test('a message stays in view above several pages of folded quiet lines', async ({ server, openApp }) => {
    const { ana, ben, threadId } = await createBondedPair(server);
    await sendMessage(ana.socket, threadId, 'Welcome, everyone');
    await postJoinLines(server, { threadId, member: ben, count: 160 });

    const page = await openApp(ana, `/threads/${threadId}`);

    await expect(findExactText(page, 'Welcome, everyone')).toBeInViewport();
});
