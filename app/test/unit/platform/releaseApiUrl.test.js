import { parseReleaseApiUrl } from '../../../src/platform/phone/releaseApiUrl';

test('an https address is accepted without its trailing slash', () => {
    expect(parseReleaseApiUrl('https://sevenish.example/')).toBe('https://sevenish.example');
});

test('a plain address is accepted on loopback', () => {
    expect(parseReleaseApiUrl('http://127.0.0.1:3000')).toBe('http://127.0.0.1:3000');
});

test.each(['http://sevenish.example', 'http://localhost.sevenish.example'])('%s is refused', (apiUrl) => {
    expect(() => parseReleaseApiUrl(apiUrl)).toThrow('must use https://');
});
