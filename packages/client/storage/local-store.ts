import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices, KeyValueCache, Unsubscribe } from '../device-types/device-services';
import { parseJson } from './parse-json';

/** Describes a JSON value that survives restarts and is erased at sign-out. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function decodeStoredValue<Value>(storedValue: StoredValue<Value>, json: string | undefined): Value {
  const value = parseJson(storedValue.schema, json);
  return value === undefined ? storedValue.defaultValue : value;
}

/** An in-memory store that writes through to the device's cache, and keeps working if that cache fails. */
export class LocalStore {
  readonly jsonByKey = createStore<Record<string, string>>(() => ({}));
  readonly #services: Pick<DeviceServices, 'cache' | 'errorReporter'>;
  #hasReportedFailure = false;

  constructor(services: Pick<DeviceServices, 'cache' | 'errorReporter'>) {
    this.#services = services;
    this.#accessCache((cache) => this.jsonByKey.setState(cache.readAll()));
  }

  listKeys(): string[] {
    return Object.keys(this.jsonByKey.getState());
  }

  read<Value>(storedValue: StoredValue<Value>): Value {
    return decodeStoredValue(storedValue, this.jsonByKey.getState()[storedValue.key]);
  }

  write<Value>({ key }: StoredValue<Value>, value: Value): void {
    const json = JSON.stringify(value);
    this.#accessCache((cache) => cache.write(key, json));
    this.jsonByKey.setState({ [key]: json });
  }

  delete({ key }: { key: string }): void {
    if (!(key in this.jsonByKey.getState())) return;
    const remainingEntries = Object.entries(this.jsonByKey.getState()).filter(([entryKey]) => entryKey !== key);
    this.#accessCache((cache) => cache.delete(key));
    this.jsonByKey.setState(Object.fromEntries(remainingEntries), true);
  }

  clear(): void {
    this.#accessCache((cache) => cache.clear());
    this.jsonByKey.setState({}, true);
  }

  watch({ key }: { key: string }, listener: () => void): Unsubscribe {
    return this.jsonByKey.subscribe((current, previous) => {
      if (current[key] !== previous[key]) listener();
    });
  }

  #accessCache(operation: (cache: KeyValueCache) => void): void {
    try {
      operation(this.#services.cache);
    } catch (error) {
      if (!this.#hasReportedFailure) this.#services.errorReporter.reportError(error);
      this.#hasReportedFailure = true;
    }
  }
}
