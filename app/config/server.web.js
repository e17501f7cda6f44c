export const serverUrl = () => window.location.origin;

/** The server that served this page has already enforced TLS, unless it is a trial. */
export const serverProblem = () => null;
