/**
 * The `subscribe` and `getSnapshot` that `useSyncExternalStore` takes. The snapshot keeps its
 * identity, and no listener is called, until one of its fields changes.
 *
 * @template {object} Snapshot
 * @param {() => Snapshot} buildSnapshot Returns the same keys each time.
 * @returns {{
 *   subscribe: (listener: () => void) => () => void, getSnapshot: () => Snapshot, publish: () => void
 * }}
 */
export function createSnapshotStore(buildSnapshot) {
  const listeners = new Set();
  let snapshot = buildSnapshot();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSnapshot: () => snapshot,
    publish() {
      const nextSnapshot = buildSnapshot();
      if (Object.keys(nextSnapshot).every((key) => nextSnapshot[key] === snapshot[key])) return;
      snapshot = nextSnapshot;
      listeners.forEach((listener) => listener());
    },
  };
}
