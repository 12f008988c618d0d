export const defaultServerAddress: string = `${location.origin}/api`;
