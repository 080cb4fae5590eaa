import type { KeyValueStorage, Values } from '@/db/store.types';

export function createValues(
  storage: KeyValueStorage,
  onChange: (key: string) => void
): Values {
  const parsed = new Map<string, unknown>();

  return {
    get<T>(key: string) {
      if (!parsed.has(key)) {
        const text = storage.getString(key);
        parsed.set(key, text === undefined ? undefined : JSON.parse(text));
      }
      return parsed.get(key) as T | undefined;
    },
    set(key, value) {
      storage.set(key, JSON.stringify(value));
      parsed.set(key, value);
      onChange(key);
    },
    remove(key) {
      storage.remove(key);
      parsed.delete(key);
      onChange(key);
    },
    keys: () => storage.getAllKeys()
  };
}

type HasValues = { values: Values };

export interface StoredValue<T> {
  key: string;
  read(source: HasValues): T;
  write(source: HasValues, value: T): void;
}

/** A typed handle on one value in MMKV. */
export function storedValue<T>(key: string, initial: T): StoredValue<T> {
  return {
    key,
    read: ({ values }) => values.get<T>(key) ?? initial,
    write: ({ values }, value) => values.set(key, value)
  };
}
