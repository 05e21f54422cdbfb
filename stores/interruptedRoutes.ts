/** The keys of the stack routes that are covered by a tool which a shared file opened. */
export const interruptedRouteKeys = new Set<string>();
