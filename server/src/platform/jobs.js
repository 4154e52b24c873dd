import { Logger, parseCronItems, run, runMigrations, runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { redactMessage } from './logging.js';

const JOB_CONCURRENCY = 3;

/** Adds a job in the caller's transaction. `jobKeyMode` says how it replaces a pending job with the same `jobKey`. */
export async function enqueueJob(context, name, payload, { runAt = null, jobKey = null, jobKeyMode = 'replace' } = {}) {
    await sql`
        SELECT 1 FROM graphile_worker.add_job(
            ${name}, ${JSON.stringify(payload)}::json,
            run_at => ${runAt}, job_key => ${jobKey}, job_key_mode => ${jobKeyMode}
        )`.execute(context.db);
}

/** `jobs` maps a name to `{ run(context, payload), cron }`; `cron` is an optional crontab pattern. */
export function createJobRunner(context, pgPool, jobs) {
    const entries = Object.entries(jobs);
    const options = {
        pgPool,
        noHandleSignals: true,
        logger: new Logger(
            () => (level, message, details) =>
                context.log[level === 'error' ? 'error' : 'debug']({ err: details?.error }, redactMessage(message)),
        ),
        taskList: Object.fromEntries(entries.map(([name, job]) => [name, (payload) => job.run(context, payload)])),
    };
    const cronItems = entries.filter(([, job]) => job.cron).map(([task, job]) => ({ task, match: job.cron }));
    let runner = null;

    return {
        migrate: () => runMigrations(options),
        runPending: () => runOnce(options),
        async start() {
            runner = await run({
                ...options,
                concurrency: JOB_CONCURRENCY,
                parsedCronItems: parseCronItems(cronItems),
            });
        },
        stop: () => runner?.stop(),
    };
}
