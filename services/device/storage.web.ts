export const requestDurableStorage = (): Promise<boolean> => navigator.storage.persist();
