import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

type StoredValue<Value> = {
  /** Resolves to the default value when the record is missing, unreadable or invalid. */
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
};

export function createStoredValue<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    async read() {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? defaultValue : schema.parse(JSON.parse(text));
      } catch {
        return defaultValue;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
