/** A phone has no tab to close; the browser's twin asks before one is. */
export function useUnloadWarning(_isActive: boolean): void {}
