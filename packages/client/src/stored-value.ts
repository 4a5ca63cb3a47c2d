import { BehaviorSubject } from 'rxjs';
import type { z } from 'zod';
import type { KeyValueStore } from './dependencies';

/** Returns a subject that starts with the JSON stored under key, or defaultValue, and stores each new value. */
export function createStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): BehaviorSubject<Value> {
  const json = store.getString(key);
  const subject = new BehaviorSubject(json === undefined ? defaultValue : schema.parse(JSON.parse(json)));
  subject.subscribe((value) => store.set(key, JSON.stringify(value)));
  return subject;
}
