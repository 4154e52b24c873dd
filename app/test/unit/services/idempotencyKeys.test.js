import { HOUR_MS } from '@sevenish/core/common/durations';
import { getIdempotencyKey, releaseIdempotencyKeys } from '../../../src/services/idempotencyKeys';

const getGoingKey = () => getIdempotencyKey('/events/1/rsvp', { answer: 'going' });

afterEach(() => jest.useRealTimers());

test('an identical request gets the same key', () => {
    expect(getGoingKey()).toBe(getGoingKey());
});

test('another body gets another key', () => {
    expect(getIdempotencyKey('/events/1/rsvp', { answer: 'maybe' })).not.toBe(getGoingKey());
});

test('another URL gets another key', () => {
    expect(getIdempotencyKey('/events/2/rsvp', { answer: 'going' })).not.toBe(getGoingKey());
});

test('a successful write releases the keys of its collection', () => {
    const key = getGoingKey();
    releaseIdempotencyKeys('/events/1');
    expect(getGoingKey()).not.toBe(key);
});

test('a successful write keeps the keys of other collections', () => {
    const key = getGoingKey();
    releaseIdempotencyKeys('/notices/read');
    expect(getGoingKey()).toBe(key);
});

test('a key expires after an hour', () => {
    jest.useFakeTimers();
    const key = getGoingKey();
    jest.advanceTimersByTime(HOUR_MS);
    expect(getGoingKey()).not.toBe(key);
});
