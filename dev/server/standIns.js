/** Returns the stand-ins for createServer's optional `parts`, and a function that registers their pages. */
export function createStandIns() {
    return { parts: {}, registerRoutes() {} };
}
