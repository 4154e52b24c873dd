import { toMentionToken } from '@sevenish/core/chat/mentions';
import { MINUTE_MS } from '@sevenish/core/common/durations';
import { markThreadRead, sendMessage } from '../../client/messages.js';
import { getDemoTime } from '../city.js';
import { DEMO_CHAT_FILES } from '../content/chatFiles.js';
import { FRIEND_CONVERSATIONS, GROUP_CONVERSATIONS, PRIVATE_CONVERSATIONS } from '../content/conversations.js';

const LINE_INTERVAL_MS = 2 * MINUTE_MS;

async function seedLine({ threadId, getSpeaker, getSocket }, [speakerKey, text, options = {}], earlierMessages) {
    const speaker = getSpeaker(speakerKey);
    const body = text.replace(/\{(\w+)\}/g, (placeholder, key) => toMentionToken(getSpeaker(key).id));
    const file = options.file && (await speaker.uploadFile('attachment', await DEMO_CHAT_FILES[options.file]()));
    const replyToId = options.repliesTo && earlierMessages.at(-options.repliesTo).id;
    const message = await sendMessage(await getSocket(speaker), threadId, body, { fileId: file?.id, replyToId });

    for (const [emoji, keys] of Object.entries(options.reactions ?? {})) {
        await Promise.all(keys.map((key) => getSpeaker(key).put(`/messages/${message.id}/reaction`, { emoji })));
    }
    if (options.isPinned) {
        await speaker.put(`/messages/${message.id}/pin`, { isPinned: true });
    }
    return message;
}

/** Everyone who speaks has read the earlier days. Today's bursts stay unread. */
async function seedConversation({ server, accounts }, getSocket, { threadId, bursts, generatedMembers = [] }) {
    const getSpeaker = (key) => accounts[key] ?? generatedMembers[key];
    const speakerKeys = new Set(['member', ...bursts.flatMap(({ lines }) => lines.map(([key]) => key))]);
    const messages = [];
    for (const { at, minutesAgo, lines } of bursts) {
        server.clock.setNow(at ? getDemoTime(...at) : Date.now() - minutesAgo * MINUTE_MS);
        for (const line of lines) {
            messages.push(await seedLine({ threadId, getSpeaker, getSocket }, line, messages));
            server.clock.advanceBy(LINE_INTERVAL_MS);
        }
        if (at) {
            await Promise.all(
                [...speakerKeys].map(async (key) => markThreadRead(await getSocket(getSpeaker(key)), threadId)),
            );
        }
    }
}

function listConversations({ accounts, bonds, groups }) {
    const isGenerated = (member) => !Object.values(accounts).includes(member);
    return [
        ...Object.entries(PRIVATE_CONVERSATIONS).map(([key, bursts]) => ({ threadId: bonds[key].threadId, bursts })),
        ...Object.entries(FRIEND_CONVERSATIONS).map(([hobbyName, bursts]) => {
            const { bond, member } = bonds.friends.find((friend) => friend.hobbyName === hobbyName);
            return { threadId: bond.threadId, bursts, generatedMembers: [member] };
        }),
        ...Object.entries(GROUP_CONVERSATIONS).map(([key, bursts]) => ({
            threadId: groups[key].threadId,
            bursts,
            generatedMembers: groups[key].members.filter(isGenerated),
        })),
    ];
}

export async function seed(demo) {
    const socketsByMember = new Map();
    const getSocket = (member) => {
        if (!socketsByMember.has(member)) {
            socketsByMember.set(member, member.openSocket());
        }
        return socketsByMember.get(member);
    };
    for (const conversation of listConversations(demo)) {
        await seedConversation(demo, getSocket, conversation);
    }
    await Promise.all([...socketsByMember.values()].map(async (socket) => (await socket).close()));
}
