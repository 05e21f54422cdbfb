/** The keys of the tool routes whose result has every page of the files that they opened with. */
export const losslessRouteKeys = new Set<string>();
