import { createSocketTicket } from '../../services/accountService';

export async function openSocket({ url }) {
    const { ticket } = await createSocketTicket();
    return new WebSocket(`${url}?ticket=${ticket}`);
}
