import { signInVerifiedEmail } from '@sevenish/server/accounts/signIn';
import { z } from 'zod';
import { DEMO_ACCOUNTS } from './accounts.js';

const paramsSchema = z.object({ key: z.enum(Object.keys(DEMO_ACCOUNTS)) });

export function registerDemoAccountRoutes(app) {
    app.get('/dev/accounts', { schema: { hide: true } }, () => ({
        items: Object.entries(DEMO_ACCOUNTS).map(([key, account]) => ({ key, ...account })),
    }));

    app.post('/dev/accounts/:key/sign-in', { schema: { hide: true, params: paramsSchema } }, ({ context, params }) =>
        signInVerifiedEmail(context, DEMO_ACCOUNTS[params.key].email, 'Demo sign-in'),
    );
}
