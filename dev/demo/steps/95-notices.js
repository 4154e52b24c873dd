/** Excludes the seeded history from digests, whose mails would otherwise hide sign-in codes in the local mailbox. */
export async function seed({ server }) {
    await server.context.db.updateTable('notices').set({ digestDueAt: null }).execute();
}
