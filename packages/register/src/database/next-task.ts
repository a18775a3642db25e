/** Lets the screen draw and answer, and a statement that was just started reach SQLite. */
export const nextTask = (): Promise<void> => new Promise((resume) => setTimeout(resume));
