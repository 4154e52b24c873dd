/** Sends and accepts a bond request. Returns the bond, with `threadId`, as `addressee` sees it. */
export async function createBond(requester, addressee) {
    const request = await requester.post('/bonds', { addresseeId: addressee.id });
    return addressee.post(`/bonds/${request.id}/accept`);
}
