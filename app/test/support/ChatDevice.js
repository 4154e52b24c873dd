import { randomUUID } from 'node:crypto';
import { ChatEngine } from '../../src/services/chat/ChatEngine';
import { LiveSocket } from '../../src/services/live/LiveSocket';

const createMemoryStorage = (jsonByKey = new Map()) => ({
    load: async (key) => JSON.parse(jsonByKey.get(key) ?? 'null'),
    save: async (key, value) => jsonByKey.set(key, JSON.stringify(value)),
});

const createMemoryFileStore = (ids = new Set()) => ({
    ids,
    async saveFile(id) {
        ids.add(id);
        return `stored:${id}`;
    },
    getFileUri: async (id) => `stored:${id}`,
    deleteFile: async (id) => ids.delete(id),
    deleteAllFiles: async () => ids.clear(),
});

/** Runs the real chat engine and LiveSocket on storage that outlives them, as a phone does. */
export class ChatDevice {
    storage = createMemoryStorage();
    fileStore = createMemoryFileStore();

    #options;

    /** `options` is `{ userId, threadId, api, openSocket, uploadFile }`. The thread is opened at each launch. */
    constructor(options) {
        this.#options = options;
    }

    get thread() {
        return this.engine.threadList.findThread(this.#options.threadId);
    }

    get sync() {
        return this.engine.timelines.getSync(this.#options.threadId);
    }

    async launchApp() {
        this.socket = new LiveSocket(this.#options.openSocket);
        this.engine = new ChatEngine({
            ...this.#options,
            socket: this.socket,
            storage: this.storage,
            fileStore: this.fileStore,
            clock: { getNow: () => new Date() },
            createId: randomUUID,
            reportError: jest.fn(),
        });
        this.socket.start();
        await this.engine.start();
        this.engine.timelines.openThread(this.#options.threadId);
    }

    quitApp() {
        this.engine.stop();
        this.socket.stop();
    }

    restartApp() {
        this.quitApp();
        return this.launchApp();
    }

    sendMessage(body, fields) {
        return this.engine.outbox.addEntry({ threadId: this.#options.threadId, body, ...fields });
    }
}
