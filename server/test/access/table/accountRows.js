import { randomUUID } from 'node:crypto';
import { createUnsubscribeUrl } from '@sevenish/server/notices/unsubscribe';
import { buildPdfUpload } from '@sevenish/test/scenarios/files';
import { buildProfile, CITY_CENTER, generateEmail } from '@sevenish/test/scenarios/members';
import { buildUploadForm } from '../support/requests.js';
import { LEADER_ONLY, PUBLIC, SIGNED_IN } from './audiences.js';
import { targetRecord } from './targetRecord.js';

export function buildAccountRows({ server, people, signIn, emailChange, session }) {
    const unsubscribeUrl = new URL(createUnsubscribeUrl(server.context, people.leader.id, ['events']));
    const unsubscribeQuery = Object.fromEntries(unsubscribeUrl.searchParams);
    return [
        ['GET /health', PUBLIC],
        ['GET /config', PUBLIC],
        ['GET /openapi.json', PUBLIC],
        ['GET /.well-known/apple-app-site-association', PUBLIC],
        ['GET /.well-known/assetlinks.json', PUBLIC],
        ['GET /socket', { others: 101 }],
        ['SOCKET ping', SIGNED_IN],

        ['GET /towns', SIGNED_IN, { query: { query: 'Bristol' } }],
        ['GET /towns/nearest', SIGNED_IN, { query: CITY_CENTER }],
        ['GET /towns/labels', SIGNED_IN, { query: { ...CITY_CENTER, radiusKm: 1 } }],
        ['GET /time-zone', SIGNED_IN, { query: CITY_CENTER }],

        ['POST /auth/code', PUBLIC, { body: { email: generateEmail() } }],
        ['POST /auth/verify', PUBLIC, { body: signIn }],
        ['POST /auth/sign-out', SIGNED_IN],
        ['POST /auth/socket-ticket', SIGNED_IN],
        ['GET /sessions', SIGNED_IN],
        ['DELETE /sessions/:id', LEADER_ONLY, targetRecord(session)],

        ['GET /me', SIGNED_IN],
        ['PUT /me/profile', SIGNED_IN, ({ user }) => ({ body: buildProfile({ birthDate: user?.birthDate }) })],
        ['PATCH /me/privacy', SIGNED_IN, { body: { showAge: false } }],
        ['PUT /me/photo', SIGNED_IN, { body: { fileId: null } }],
        ['POST /me/email/code', SIGNED_IN, { body: { email: generateEmail() } }],
        ['POST /me/email', { leader: 200, others: 401 }, { body: emailChange }],
        ['POST /files', SIGNED_IN, { query: { purpose: 'attachment' }, rawBody: buildUploadForm(buildPdfUpload()) }],

        ['GET /me/export', SIGNED_IN],
        ['GET /me/deletion/groups', SIGNED_IN],
        ['POST /me/deletion', SIGNED_IN],
        ['DELETE /me/deletion', SIGNED_IN],

        ['GET /notices', SIGNED_IN, { query: { limit: 100 } }],
        ['GET /notices/unread-count', SIGNED_IN],
        ['POST /notices/read', SIGNED_IN],
        // An id that is not one of the caller's notices is ignored, as the notice may have been withdrawn.
        ['POST /notices/:id/read', SIGNED_IN, { params: { id: randomUUID() } }],
        ['GET /notice-settings', SIGNED_IN],
        ['PATCH /notice-settings', SIGNED_IN, { body: { category: 'events', channel: 'email', isEnabled: false } }],
        ['POST /push-tokens', SIGNED_IN, { body: { token: 'device-token', platform: 'ios' } }],
        ['GET /unsubscribe', PUBLIC, { query: unsubscribeQuery }],
        ['POST /unsubscribe', PUBLIC, { query: unsubscribeQuery }],
    ];
}
