import { SECOND_MS } from '@sevenish/core/common/durations';
import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'sevenish';
const RECONNECT_DELAY_MS = SECOND_MS / 2;

const serializeMessages = (topic, payloads) => payloads.map((payload) => JSON.stringify({ topic, payload }));

export async function sendBusMessages(db, messages) {
    if (messages.length > 0) {
        await sql`SELECT pg_notify(${CHANNEL}, unnest(${messages}::text[]))`.execute(db);
    }
}

/**
 * Sends each of `payloads` to `busTopics[topic]` in every server process, this one included, when the caller's
 * transaction commits. PostgreSQL limits a notification to 8,000 bytes, so send ids, not records.
 */
export const publishToBus = (context, topic, ...payloads) =>
    sendBusMessages(context.db, serializeMessages(topic, payloads));

/** Like publishToBus, but a transaction sends these messages after its others, in one statement. */
export async function publishToBusBatched(context, topic, ...payloads) {
    if (context.db.isTransaction) {
        context.pendingBusMessages.push(...serializeMessages(topic, payloads));
    } else {
        await publishToBus(context, topic, ...payloads);
    }
}

/** Listens until `stop`. Notifications sent during an outage are lost, so `onReconnect` must resynchronise. */
export async function startBusListener({ databaseUrl, log, onMessage, onReconnect }) {
    let client = null;
    let reconnectTimer = null;
    let isStopped = false;
    const runningHandlers = new Set();

    async function runHandler(notification) {
        try {
            await onMessage(JSON.parse(notification.payload));
        } catch (error) {
            log.error({ err: error }, 'Bus message handler failed');
        }
    }

    function handleNotification(notification) {
        const handler = runHandler(notification).then(() => runningHandlers.delete(handler));
        runningHandlers.add(handler);
    }

    async function connect() {
        client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
        client.on('error', (error) => log.warn({ err: error }, 'Bus connection lost'));
        client.on('notification', handleNotification);
        await client.connect();
        await client.query(`LISTEN ${CHANNEL}`);
        client.once('end', scheduleReconnect);
    }

    async function reconnect() {
        try {
            await connect();
            await onReconnect();
        } catch (error) {
            log.warn({ err: error }, 'Bus reconnection failed');
            await client.end();
            scheduleReconnect();
        }
    }

    function scheduleReconnect() {
        clearTimeout(reconnectTimer);
        if (!isStopped) {
            reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
        }
    }

    await connect();
    return {
        async stop() {
            isStopped = true;
            clearTimeout(reconnectTimer);
            await client.end();
            await Promise.all(runningHandlers);
        },
    };
}
