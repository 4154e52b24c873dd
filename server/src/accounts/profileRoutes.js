import { ownUserSchema, privacyInputSchema, profileInputSchema } from '@sevenish/core/accounts/schemas';
import { presentOwnUser, savePrivacySettings, saveProfile } from './profile.js';

const config = { access: 'session' };
const response = { 200: ownUserSchema };

export function registerProfileRoutes(app) {
    app.get(
        '/me',
        { config: { ...config, allowsSuspended: true }, schema: { summary: 'Get the signed-in member', response } },
        ({ context, user }) => presentOwnUser(context, user),
    );

    app.put(
        '/me/profile',
        { config, schema: { summary: 'Set up or edit the profile', body: profileInputSchema, response } },
        ({ context, user, body }) => saveProfile(context, user.id, body),
    );

    app.patch(
        '/me/privacy',
        { schema: { summary: 'Change discoverability or the display of age', body: privacyInputSchema, response } },
        ({ context, user, body }) => savePrivacySettings(context, user.id, body),
    );
}
