// Each flush is a system call, which is most of the cost of a delivery. Flushing in slices lets the event loop start
// the next database write in between, and what that write delivers joins the output of sockets that are still corked.
const MAX_FLUSHES_PER_TURN = 300;

const corkedSockets = new Set();
let isFlushScheduled = false;

export function flushSocket(tcpSocket) {
    if (corkedSockets.delete(tcpSocket)) {
        tcpSocket.uncork();
    }
}

function flushOldestSockets() {
    let flushCount = 0;
    for (const tcpSocket of corkedSockets) {
        if (flushCount === MAX_FLUSHES_PER_TURN) {
            setImmediate(flushOldestSockets);
            return;
        }
        flushSocket(tcpSocket);
        flushCount += 1;
    }
    isFlushScheduled = false;
}

/** Buffers the output of `tcpSocket` until the sockets that were corked before it have been flushed. */
export function corkSocket(tcpSocket) {
    if (corkedSockets.has(tcpSocket)) {
        return;
    }
    tcpSocket.cork();
    corkedSockets.add(tcpSocket);
    if (!isFlushScheduled) {
        isFlushScheduled = true;
        setImmediate(flushOldestSockets);
    }
}
