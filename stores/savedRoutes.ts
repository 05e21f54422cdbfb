/** The keys of the routes that show a saved result, so that closing them loses nothing. */
export const savedRouteKeys = new Set<string>();
