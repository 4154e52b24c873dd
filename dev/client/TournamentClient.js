/** Calls the routes below one tournament as `member`, an ApiClient. */
export class TournamentClient {
    constructor(member, event) {
        this.member = member;
        this.event = event;
        this.path = `/events/${event.id}/tournament`;
    }

    /** Returns a client for the same tournament that calls as another `member`. */
    withMember(member) {
        return new TournamentClient(member, this.event);
    }

    get(path = '', params = {}) {
        return this.member.get(this.path + path, params);
    }

    post(path, body) {
        return this.member.post(this.path + path, body);
    }

    put(path, body) {
        return this.member.put(this.path + path, body);
    }

    patch(path, body) {
        return this.member.patch(this.path + path, body);
    }

    delete(path) {
        return this.member.delete(this.path + path);
    }

    /** Returns the items of every page of the list at `path`. */
    async listItems(path, params) {
        const items = [];
        let cursor;
        do {
            const page = await this.get(path, { limit: 100, ...params, cursor });
            items.push(...page.items);
            cursor = page.nextCursor;
        } while (cursor);
        return items;
    }

    /** `courtCount` applies to the main venue. Other `changes` are fields of the timetable. */
    async changeTimetable({ courtCount, ...changes }) {
        const { timetable } = await this.get();
        const venues = courtCount ? [{ ...timetable.venues[0], courtCount }] : timetable.venues;
        return this.put('/timetable', { ...timetable, venues, ...changes });
    }

    async drawAllEntrants(options) {
        await this.post('/check-in', { includesEveryone: true });
        return this.post('/draw', options);
    }

    saveResult(match, result, options) {
        return this.post(`/matches/${match.number}/result`, { result, version: match.version, ...options });
    }

    async listReadyMatches() {
        const matches = await this.listItems('/matches', { state: 'unplayed' });
        return matches.filter((match) => match.status === 'ready');
    }

    /** Saves `getResult(match)` until no match that satisfies `predicate` is ready. */
    async playMatches({ getResult = getSeededResult, predicate = () => true } = {}) {
        let matches;
        do {
            matches = (await this.listReadyMatches()).filter(predicate);
            for (const match of matches) {
                await this.saveResult(match, getResult(match));
            }
        } while (matches.length > 0);
    }
}

/** The better seed wins 1-0. */
function getSeededResult({ sides: [home, away] }) {
    return { scores: [home.entrant.seed < away.entrant.seed ? [1, 0] : [0, 1]] };
}
