/** Submits a form of the payment stand-in, which sends its confirmation before it redirects. */
async function submitStandInForm(url) {
    const response = await fetch(url, { method: 'POST', redirect: 'manual' });
    const responseText = await response.text();
    if (response.status !== 303) {
        throw new Error(`POST ${url} returned ${response.status}: ${responseText}`);
    }
}

/** Sets up the business of `owner` with a connected payout method, and returns it. */
export async function setUpBusiness(owner, details) {
    await owner.put('/me/business', details);
    const { onboardingUrl } = await owner.post('/me/business/payout');
    await submitStandInForm(onboardingUrl);
    return owner.get('/me/business');
}

/** Takes `customer` through the stand-in's checkout. `action` is "confirm" or "refuse". */
export async function payCharge(customer, charge, action = 'confirm') {
    const { checkoutUrl } = await customer.post(`/charges/${charge.id}/pay`);
    await submitStandInForm(`${checkoutUrl}/${action}`);
}

export async function shareDocument(uploader, group, upload, visibleTo = 'all') {
    const { id: fileId } = await uploader.uploadFile('document', upload);
    return uploader.post(`/groups/${group.id}/documents`, { fileId, visibleTo });
}

export const setLocationSharing = (member, event, shareLocation) =>
    member.put(`/events/${event.id}/location-sharing`, { shareLocation });

/** Sends one `live.position` over a new socket, and resolves to whether the server accepted it. */
export async function sendPosition(member, event, point) {
    const socket = await member.openSocket();
    socket.send({ type: 'live.position', eventId: event.id, ...point });
    const reply = await socket.waitForMatch(({ type }) => type === 'live.ack' || type === 'error');
    await socket.close();
    return reply.type === 'live.ack';
}
