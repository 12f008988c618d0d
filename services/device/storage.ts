/** Whether unsent work is safe from eviction. A phone never evicts an app's documents. */
export const requestDurableStorage = async (): Promise<boolean> => true;
