export const isLoopbackHost = (hostname) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/.test(hostname);
