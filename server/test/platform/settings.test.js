import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from '../../src/platform/settings.js';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://database.example/sevenish',
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'hello@sevenish.example',
    PUBLIC_URL: 'http://127.0.0.1:3000',
    SECRET_KEY: 'k'.repeat(32),
    FILES_DIR: 'files',
};

const parseWith = (overrides) => parseSettings({ ...REQUIRED_VARIABLES, ...overrides });

test('one error names every missing variable', () => {
    const everyName = new RegExp(Object.keys(REQUIRED_VARIABLES).join('.*'), 's');
    assert.throws(() => parseSettings({}), everyName);
});

const INVALID_VALUES = {
    DATABASE_URL: 'mysql://database.example/sevenish',
    SMTP_URL: 'mail.example',
    PUBLIC_URL: 'sevenish.example',
    SECRET_KEY: 'too-short',
    PORT: '70000',
    LOG_LEVEL: 'verbose',
};

for (const [name, value] of Object.entries(INVALID_VALUES)) {
    test(`an invalid ${name} is reported by name, without its value`, () => {
        assert.throws(
            () => parseWith({ [name]: value }),
            ({ message }) => message.includes(name) && !message.includes(value),
        );
    });
}

test('the server listens on loopback by default', () => {
    assert.equal(parseWith({}).host, '127.0.0.1');
});

test('webAppUrl defaults to PUBLIC_URL without its trailing slash, plus /app', () => {
    assert.equal(parseWith({ PUBLIC_URL: 'http://localhost:3000/' }).webAppUrl, 'http://localhost:3000/app');
});

test('MODERATOR_EMAILS accepts any usual separator and case', () => {
    const { moderatorEmails } = parseWith({ MODERATOR_EMAILS: 'Ana@a.example, bo@a.example;cy@a.example ' });
    assert.deepEqual(moderatorEmails, ['ana@a.example', 'bo@a.example', 'cy@a.example']);
});

test('beyond loopback, one error names the missing encryption, moderator and tile address', () => {
    const everyName = /PUBLIC_URL.*TLS_CERT_FILE or TRUSTED_PROXIES.*MODERATOR_EMAILS.*MAP_TILE_URL/s;
    assert.throws(() => parseWith({ HOST: '0.0.0.0' }), everyName);
});

test('a certificate without its key is refused', () => {
    assert.throws(() => parseWith({ TLS_CERT_FILE: import.meta.filename }), /Set both or neither/);
});

test('SMTP_URL cannot switch TLS off', () => {
    assert.throws(() => parseWith({ SMTP_URL: 'smtp://mail.example?ignoreTLS=true' }), /SMTP_URL/);
});
