import { api } from '../../../src/services/api';
import { fetchAllCustomers } from '../../../src/services/businessService';

jest.mock('../../../src/services/api', () => ({ api: { get: jest.fn() } }));

const buildMember = (id, role = 'customer') => ({ role, person: { id } });

const servePages = (pages) => api.get.mockImplementation(async (path, { params }) => pages[params.cursor ?? 'first']);

test('fetchAllCustomers reads every page', async () => {
    servePages({
        first: { items: [buildMember('ana')], nextCursor: 'second' },
        second: { items: [buildMember('ben')], nextCursor: null },
    });
    expect(await fetchAllCustomers('school', '')).toEqual([{ id: 'ana' }, { id: 'ben' }]);
});

test('fetchAllCustomers leaves out staff', async () => {
    servePages({ first: { items: [buildMember('ana', 'staff'), buildMember('ben')], nextCursor: null } });
    expect(await fetchAllCustomers('school', '')).toEqual([{ id: 'ben' }]);
});
