import { seedDemo } from '../demo/seedDemo.js';
import { SetupError } from '../environment/SetupError.js';
import { startLocalServer } from './localServer.js';

/** Seeds the demo into a database without users. A private server does it, because seeding moves the clock. */
export async function seedDemoIfEmpty(variables) {
    const server = await startLocalServer({ variables });
    try {
        const existingUser = await server.context.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
        if (!existingUser) {
            console.log('Creating the demo city…');
            await seedDemo(server);
            // Delivers the demo's own mail here, so that the developer's mailbox starts empty.
            await server.runPendingJobs();
        }
    } catch (error) {
        throw new SetupError(`${error.stack}\nThe demo is incomplete. Start over with: npm run dev -- --reset`);
    } finally {
        await server.close();
    }
}
