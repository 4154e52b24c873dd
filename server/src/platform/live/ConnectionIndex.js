import { SetMap } from './SetMap.js';

/** The open connections of this process, indexed by user and by watched API path. */
export class ConnectionIndex {
    #connectionsByUserId = new SetMap();
    #connectionsByPath = new SetMap();

    add(connection) {
        this.#connectionsByUserId.add(connection.userId, connection);
    }

    remove(connection) {
        this.#connectionsByUserId.delete(connection.userId, connection);
        connection.watchedPaths.forEach((path) => this.unwatchPath(connection, path));
    }

    watchPath(connection, path) {
        // The socket may have closed while its access check was running.
        if (this.getByUserId(connection.userId).has(connection)) {
            connection.watchedPaths.add(path);
            this.#connectionsByPath.add(path, connection);
        }
    }

    unwatchPath(connection, path) {
        connection.watchedPaths.delete(path);
        this.#connectionsByPath.delete(path, connection);
    }

    getByUserId(userId) {
        return this.#connectionsByUserId.get(userId);
    }

    getByWatchedPath(path) {
        return this.#connectionsByPath.get(path);
    }

    listAll() {
        return this.#connectionsByUserId.listValues();
    }
}
