/** Returns `request` with the id of `record` as its `:id` parameter. */
export const targetRecord = (record, request = {}) => ({ ...request, params: { id: record.id, ...request.params } });
