import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices, KeyValueCache, Unsubscribe } from '../device-types/device-services';
import { parseJson } from './parse-json';

/** Describes a JSON value that survives restarts and is erased at sign-out. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** One for each released format that `schema` no longer accepts: that format's schema, with a transform to `Value`. */
  migrations?: z.ZodType<Value>[];
  /** Returns the usable part of `data`, which matches no format. Without it, such data is read as `defaultValue`. */
  recover?: (data: unknown) => Value;
}

const UNREADABLE_KEY_PREFIX = 'unreadable.';

/** Returns undefined if `json` matches neither the current format nor a released one. */
function decodeStoredValue<Value>({ schema, migrations = [] }: StoredValue<Value>, json: string): Value | undefined {
  for (const formatSchema of [schema, ...migrations]) {
    const value = parseJson(formatSchema, json);
    if (value !== undefined) return value;
  }
  return undefined;
}

/** An in-memory store that writes through to the device's cache, and keeps working if that cache fails. */
export class LocalStore {
  readonly jsonByKey = createStore<Record<string, string>>(() => ({}));
  readonly #services: Pick<DeviceServices, 'cache' | 'errorReporter'>;
  readonly #unreadableKeys = new Set<string>();
  #hasReportedFailure = false;

  constructor(services: Pick<DeviceServices, 'cache' | 'errorReporter'>) {
    this.#services = services;
    this.#accessCache((cache) => this.jsonByKey.setState(cache.readAll()));
  }

  listKeys(): string[] {
    return Object.keys(this.jsonByKey.getState());
  }

  read<Value>(storedValue: StoredValue<Value>): Value {
    return this.decode(storedValue, this.jsonByKey.getState()[storedValue.key]);
  }

  /** Unreadable `json` is reported, and copied to a key that later writes leave alone, where a fixed app can find it. */
  decode<Value>(storedValue: StoredValue<Value>, json: string | undefined): Value {
    const { key, defaultValue, recover } = storedValue;
    if (json === undefined) return defaultValue;

    const value = decodeStoredValue(storedValue, json);
    if (value !== undefined) return value;

    this.#preserveUnreadableJson(key, json);
    return recover ? recover(parseJson(z.unknown(), json)) : defaultValue;
  }

  isUnreadable<Value>(storedValue: StoredValue<Value>): boolean {
    const json = this.jsonByKey.getState()[storedValue.key];
    return json !== undefined && decodeStoredValue(storedValue, json) === undefined;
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

  #preserveUnreadableJson(key: string, json: string): void {
    if (this.#unreadableKeys.has(key)) return;
    this.#unreadableKeys.add(key);
    // This can run during a render, so it must not notify the subscribers of `jsonByKey`.
    this.#accessCache((cache) => cache.write(UNREADABLE_KEY_PREFIX + key, json));
    this.#services.errorReporter.reportError(new Error(`stored value ${key} matches no known format`));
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
