/** Raise it whenever the same records could give another due date, grade or verdict. Devices then rebuild their caches. */
export const RULES_VERSION = 4;
