import { globSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';

/** Fields that the apps act on, each with its first member. Adding a member requires a higher minimum app version. */
const CLOSED_FIELDS = [
  'actorType: rider',
  'iceTransportPolicy: relay',
  'kind: pickup',
  'paymentMethod: wallet',
  'remainderMethod: wallet',
  'resource: profile',
  'status: active',
  'status: created',
  'status: requested',
  'type: offer',
  'viewerRole: booker',
];

async function listResponseSchemas() {
  const filePaths = globSync('../*/{*endpoints,socket-messages,schemas}.ts', { cwd: import.meta.dirname });
  const modules = await Promise.all(filePaths.map((filePath) => import(new URL(filePath, import.meta.url).href)));
  return modules
    .flatMap((module) => Object.entries(module))
    .flatMap(([name, value]) => {
      if (name.endsWith('Endpoint')) return [value.schema.response[200]];
      return name.endsWith('ServerMessageSchema') ? [value] : [];
    });
}

/** An enum under `catch` is open, so that wrapper is not searched. */
function listClosedFields(schema: z.ZodType, fieldName: string): string[] {
  if (schema instanceof z.ZodCatch) return [];
  if (schema instanceof z.ZodEnum) return [`${fieldName}: ${schema.options[0]}`];
  if (schema instanceof z.ZodObject) {
    return Object.entries(schema.shape).flatMap(([name, field]) => listClosedFields(field, name));
  }
  if (schema instanceof z.ZodUnion) return schema.options.flatMap((option) => listClosedFields(option, fieldName));
  return 'unwrap' in schema ? listClosedFields(schema.unwrap(), fieldName) : [];
}

test('every enum in a response is open, unless the apps act on it', async () => {
  const closedFields = new Set((await listResponseSchemas()).flatMap((schema) => listClosedFields(schema, '')));

  expect([...closedFields].toSorted()).toEqual(CLOSED_FIELDS);
});
