/** The part of a query result that screens read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** One state for a screen that derives `data` from several queries. */
export function combineQueryStates<Data>(
  queries: QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  return {
    data,
    error: queries.find((query) => query.error)?.error ?? null,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
