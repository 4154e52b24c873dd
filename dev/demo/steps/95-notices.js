const UNREAD_NOTICE_COUNT = 4;

/** Leaves only the newest notices of `member` unread. */
async function markOlderNoticesRead(member) {
    const { items } = await member.get('/notices', { status: 'unread', limit: 100 });
    await Promise.all(items.slice(UNREAD_NOTICE_COUNT).map(({ id }) => member.post(`/notices/${id}/read`)));
}

export async function seed({ server, accounts }) {
    await markOlderNoticesRead(accounts.member);
    // Digests of the seeded history would hide sign-in codes in the local mailbox.
    await server.context.db.updateTable('notices').set({ digestDueAt: null }).execute();
}
