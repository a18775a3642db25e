/** The browser was asked for this when the database opened. */
export const isStoragePersistent = (): Promise<boolean> => navigator.storage.persisted();
