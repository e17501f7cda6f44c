const MAX_ENTRIES = 256;

/** A pure function of one argument that keeps its latest results. */
export const remembered = (compute) => {
    const results = new Map();
    return (argument) => {
        if (!results.has(argument)) {
            if (results.size >= MAX_ENTRIES) results.clear();
            results.set(argument, compute(argument));
        }
        return results.get(argument);
    };
};
