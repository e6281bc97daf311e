/** Items in the order added, found by their key or by their session. */
export class BySession<Key, Item extends { sessionId: string }> {
  private readonly items = new Map<Key, Item>();
  private readonly groups = new Map<string, Map<Key, Item>>();

  get size() {
    return this.items.size;
  }

  get(key: Key) {
    return this.items.get(key);
  }

  all() {
    return [...this.items.values()];
  }

  inSession(sessionId: string) {
    return [...(this.groups.get(sessionId)?.values() ?? [])];
  }

  protected set(key: Key, item: Item) {
    this.items.set(key, item);
    this.groups.set(
      item.sessionId,
      (this.groups.get(item.sessionId) ?? new Map<Key, Item>()).set(key, item),
    );
  }

  protected delete(key: Key) {
    const item = this.items.get(key);
    this.items.delete(key);
    if (item) this.groups.get(item.sessionId)?.delete(key);
    return item;
  }
}
