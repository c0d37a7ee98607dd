import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything in AsyncStorage, read once at start-up. */
export type StoredItems = Record<string, string | null>;

/** Values kept under one prefix, an item each, so that two portal tabs never overwrite each other. */
export class PrefixedStorage<Value> {
  private readonly prefix: string;

  constructor(name: string) {
    this.prefix = `hilanda.1.${name}.`;
  }

  getEntries(stored: StoredItems): [string, Value][] {
    return Object.entries(stored).flatMap(([key, json]): [string, Value][] =>
      key.startsWith(this.prefix) && json
        ? [[key.slice(this.prefix.length), JSON.parse(json)]]
        : [],
    );
  }

  put(id: string, value: Value): void {
    AsyncStorage.setItem(this.prefix + id, JSON.stringify(value)).catch(console.warn);
  }

  remove(id: string): void {
    AsyncStorage.removeItem(this.prefix + id).catch(console.warn);
  }
}
