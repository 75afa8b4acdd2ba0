export interface Entity {
  id: string;
  version?: number;
}

/** The phone's copy of a server table. */
export interface Collection<Item> {
  items: Item[];
  cursor: string;
}

export interface SyncPage<Item> extends Collection<Item> {
  isFullSync: boolean;
}

/** Sorts or prunes a collection after a change. */
export type NormalizeItems<Item> = (items: Item[], previousItems: Item[] | undefined) => Item[];

function isNewer(incoming: Entity, cached: Entity): boolean {
  if (incoming.version !== undefined && cached.version !== undefined)
    return incoming.version > cached.version;
  return JSON.stringify(incoming) !== JSON.stringify(cached);
}

/** Unchanged items keep their identity, and so does `items` when nothing changed, so no row re-renders. */
export function upsertItems<Item extends Entity>(items: Item[], incomingItems: Item[]): Item[] {
  const incomingById = new Map(incomingItems.map((item) => [item.id, item]));
  let hasReplacement = false;

  const merged = items.map((cached) => {
    const incoming = incomingById.get(cached.id);
    if (!incoming) return cached;
    incomingById.delete(cached.id);
    if (!isNewer(incoming, cached)) return cached;
    hasReplacement = true;
    return incoming;
  });
  return hasReplacement || incomingById.size > 0 ? [...merged, ...incomingById.values()] : items;
}

export function applySyncPage<Item extends Entity>(
  collection: Collection<Item> | undefined,
  page: SyncPage<Item>,
  normalizeItems?: NormalizeItems<Item>,
): Collection<Item> {
  // The old cursor stays valid, and returning the same object spares a write of the cache file.
  if (collection && !page.isFullSync && page.items.length === 0) return collection;

  const items =
    page.isFullSync || !collection ? page.items : upsertItems(collection.items, page.items);
  return { items: normalizeItems?.(items, collection?.items) ?? items, cursor: page.cursor };
}
