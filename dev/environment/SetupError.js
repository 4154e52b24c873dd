/** A problem with the developer's machine. Its message states the fix, so no stack trace is printed. */
export class SetupError extends Error {}

export function exitWithError(error) {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
}
