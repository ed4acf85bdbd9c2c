import { queryClient } from './query-client';

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function containsEntity(value: unknown, id: string): boolean {
  if (Array.isArray(value)) return value.some((element) => containsEntity(element, id));
  return isJsonObject(value) && (value.id === id || containsEntity(Object.values(value), id));
}

/** Copies `value`, passing each nested array and object through `transform`, innermost first. */
function transformDeep(value: unknown, transform: (node: unknown) => unknown): unknown {
  if (Array.isArray(value)) return transform(value.map((element) => transformDeep(element, transform)));
  if (!isJsonObject(value)) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, transformDeep(child, transform)]);
  return transform(Object.fromEntries(entries));
}

function transformQueriesContaining(id: string, transform: (node: unknown) => unknown): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    if (!containsEntity(state.data, id)) continue;
    // A local edit must not make a stale or invalidated query count as fresh.
    queryClient.setQueryData(queryKey, transformDeep(state.data, transform), {
      updatedAt: state.dataUpdatedAt,
    });
    if (state.isInvalidated)
      void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

/**
 * Applies `changes` to every cached object with this `id`, in lists and details, at any depth. An entity is
 * cached in several shapes (a profile, a post's author), so each copy takes only the fields that it has.
 * To roll back an optimistic update, call it again with the previous values.
 */
export function updateCachedEntity<Entity extends { id: string }>(
  id: string,
  changes: Partial<Entity>,
): void {
  transformQueriesContaining(id, (node) => {
    if (!isJsonObject(node) || node.id !== id) return node;
    return { ...node, ...Object.fromEntries(Object.entries(changes).filter(([field]) => field in node)) };
  });
}

/**
 * Removes the object with this `id` from every cached list, and marks its detail queries stale. A list item
 * that wraps the object in `wrapperField`, such as `{ post: { id } }`, is removed too.
 */
export function removeCachedEntity(id: string, wrapperField?: string): void {
  const isEntity = (value: unknown): boolean => isJsonObject(value) && value.id === id;
  const isWrapper = (value: unknown): boolean =>
    wrapperField !== undefined && isJsonObject(value) && isEntity(value[wrapperField]);

  transformQueriesContaining(id, (node) =>
    Array.isArray(node) ? node.filter((element) => !isEntity(element) && !isWrapper(element)) : node,
  );
  void queryClient.invalidateQueries({
    predicate: (query) => isEntity(query.state.data),
    refetchType: 'none',
  });
}

type OperationName = keyof typeof import('@/lib/api/generated/sdk.gen');

/** Refetches every generated query of these operations, whatever its parameters. */
export async function invalidateOperations(...operationNames: OperationName[]): Promise<void> {
  await Promise.all(
    operationNames.map((name) => queryClient.invalidateQueries({ queryKey: [{ _id: name }] })),
  );
}
