/** What a screen needs of a query. */
export type Query<T> = { data?: T; error?: unknown; refetch: () => void };
