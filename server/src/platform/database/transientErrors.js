// SQLSTATE classes 08 (connection), 40 (rollback), 53 (resources) and 57P (shutdown), and socket errors.
const TRANSIENT_CODE = /^(08|40|53|57P|ECONNREFUSED|ECONNRESET|EPIPE)/;

// pg raises these without a code.
const TRANSIENT_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Whether the same request is likely to succeed when it is repeated. */
export const isTransientDatabaseError = (error) =>
    TRANSIENT_CODE.test(error.code) || TRANSIENT_MESSAGE.test(error.message);
