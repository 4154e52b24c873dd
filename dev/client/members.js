import { signInVerifiedEmail } from '@sevenish/server/accounts/signIn';
import { ApiClient } from './ApiClient.js';

/** Signs `email` in without the code exchange, and returns an ApiClient with the user's `id` and `email`. */
export async function signInDirectly(server, email) {
    const { token, user } = await signInVerifiedEmail(server.context, email, 'Web browser');
    return Object.assign(new ApiClient(server.url, token), { id: user.id, email });
}

/** Creates a member with a complete profile. Returns their ApiClient, which also has `id`, `email` and `user`. */
export async function signUpMember(server, { email, ...profile }) {
    const client = await signInDirectly(server, email);
    const user = await client.put('/me/profile', { ...profile, acceptedTerms: true });
    return Object.assign(client, { user });
}
