/** Returns the "at ..." lines of the stack of `error`, without its message, which can quote a member's data. */
export function formatStackFrames({ stack = '', message = '' }) {
    const lines = stack.replace(`: ${message}`, '').split('\n');
    return lines.filter((line) => /^ +at /.test(line)).join('\n');
}
