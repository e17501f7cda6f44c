const REPEAT_AFTER_MS = 5000;

/**
 * The server's log. Of an error it keeps only the code and stack, as other fields may quote users' data,
 * and an outage is one line every few seconds rather than one for each request.
 */
export const createLog = (output = console) => {
    const lastLogged = new Map();
    return {
        info: (line) => output.log(line),
        fault(area, error) {
            const kind = `${area} ${error.code ?? error.name}`;
            if (performance.now() - lastLogged.get(kind) < REPEAT_AFTER_MS) return;
            lastLogged.set(kind, performance.now());
            output.error(`${new Date().toISOString()} ${kind}: ${error.code ? error.message : error.stack}`);
        },
    };
};
