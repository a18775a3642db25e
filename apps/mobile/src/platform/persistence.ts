/** A phone never clears an app's documents. */
export const isStoragePersistent = (): Promise<boolean> => Promise.resolve(true);
