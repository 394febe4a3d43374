export const departures = {} as const;
