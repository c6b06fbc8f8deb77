import { z } from 'zod';
import { createKeyValueCache } from '../device/key-value-cache';
import { listReadableItems } from './list-readable-items';
import { LocalStore } from './local-store';

const itemSchema = z.object({ id: z.string() });

const ITEMS = {
  key: 'items',
  schema: z.array(itemSchema),
  defaultValue: [],
  migrations: [z.array(z.string()).transform((ids) => ids.map((id) => ({ id })))],
  recover: (data: unknown) => listReadableItems(itemSchema, data),
};

function openStore(json: string) {
  const services = { cache: createKeyValueCache('test'), errorReporter: { reportError: jest.fn() } };
  services.cache.write(ITEMS.key, json);
  return { ...services, localStore: new LocalStore(services) };
}

test('migrates a value of a released format', () => {
  const { localStore } = openStore('["first"]');

  expect(localStore.read(ITEMS)).toEqual([{ id: 'first' }]);
});

describe('a value that matches no format', () => {
  const UNREADABLE_JSON = '[{"id":"first"},{"id":2}]';

  test('keeps its readable items', () => {
    const { localStore } = openStore(UNREADABLE_JSON);

    expect(localStore.read(ITEMS)).toEqual([{ id: 'first' }]);
  });

  test('is reported once', () => {
    const { localStore, errorReporter } = openStore(UNREADABLE_JSON);

    localStore.read(ITEMS);
    localStore.read(ITEMS);

    expect(errorReporter.reportError.mock.calls).toEqual([[new Error('stored value items matches no known format')]]);
  });

  test('stays on the device after its key is overwritten', () => {
    const { localStore, cache } = openStore(UNREADABLE_JSON);

    localStore.write(ITEMS, localStore.read(ITEMS));

    expect(cache.readAll()).toEqual({ items: '[{"id":"first"}]', 'unreadable.items': UNREADABLE_JSON });
  });
});
