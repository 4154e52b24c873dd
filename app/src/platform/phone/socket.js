export const openSocket = async ({ url, token }) =>
    new WebSocket(url, [], { headers: { Authorization: `Bearer ${token}` } });
