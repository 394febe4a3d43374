/** Accepts a plain number, as read from a typed array, but not an index of another kind. */
type Index<Kind extends string> = number & { readonly indexKind?: Kind };

export type StopIndex = Index<'stop'>;
export type RouteIndex = Index<'route'>;
export type PatternIndex = Index<'pattern'>;
export type TripIndex = Index<'trip'>;

/** The zero-based position of a stop within a trip pattern. */
export type StopPosition = Index<'stopPosition'>;
