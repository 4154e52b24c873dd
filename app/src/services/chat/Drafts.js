import { Store } from './Store';

const STORAGE_KEY = 'chat.drafts';

export const EMPTY_DRAFT = Object.freeze({ text: '', mentions: [], replyTo: null });

/** The unsent text of each thread. Its state maps a thread id to `{ text, mentions, replyTo }`. */
export class Drafts extends Store {
    #parts;

    /** `parts` is `{ storage, reportError }`. */
    constructor(parts) {
        super({});
        this.#parts = parts;
    }

    async loadDrafts() {
        this.setState((await this.#parts.storage.load(STORAGE_KEY)) ?? {});
    }

    getDraft(threadId) {
        return this.state[threadId] ?? EMPTY_DRAFT;
    }

    updateDraft(threadId, changes) {
        const { [threadId]: previousDraft = EMPTY_DRAFT, ...otherDrafts } = this.state;
        const draft = { ...previousDraft, ...changes };
        this.setState(draft.text || draft.replyTo ? { ...otherDrafts, [threadId]: draft } : otherDrafts);
        this.#parts.storage.save(STORAGE_KEY, this.state).catch(this.#parts.reportError);
    }
}
