import { signInDirectly } from '@sevenish/dev/client/members';
import { pressButton } from '../browser/actions.js';
import { createMember } from '../scenarios/members.js';

async function createDepartingMember({ server }) {
    const member = await createMember(server);
    await member.post('/me/deletion');
    return signInDirectly(server, member.email);
}

const deletionScene = { name: 'delete', getPath: () => '/settings/delete-account', expectedText: 'Groups you lead' };

export const scenes = [
    deletionScene,
    { ...deletionScene, name: 'successor', interact: (page) => pressButton(page, /Passes to/) },
    { name: 'keep', getMember: createDepartingMember, getPath: () => '', expectedText: 'Keep your account?' },
    {
        name: 'suspended',
        getMember: ({ server, suspendedEmail }) => signInDirectly(server, suspendedEmail),
        getPath: () => '',
        expectedText: 'Account suspended',
    },
];
