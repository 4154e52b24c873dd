export const MAP_PATH = '/map';

export const mapQueries = {
    /** A null `center` searches around the member's home. */
    items: ({ hobby, ...filters }, center) => ({
        path: MAP_PATH,
        params: { ...filters, hobby: hobby?.name, ...center },
    }),
};
