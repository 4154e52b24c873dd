import { ownUserSchema, profileInputSchema } from '@sevenish/core/accounts/schemas';
import { presentOwnUser, saveProfile } from './profile.js';

const config = { access: 'session' };
const response = { 200: ownUserSchema };

export function registerProfileRoutes(app) {
    app.get('/me', { config, schema: { summary: 'Get the signed-in member', response } }, ({ context, user }) =>
        presentOwnUser(context, user),
    );

    app.put(
        '/me/profile',
        { config, schema: { summary: 'Set up or edit the profile', body: profileInputSchema, response } },
        ({ context, user, body }) => saveProfile(context, user.id, body),
    );
}
