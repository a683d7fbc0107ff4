import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { parseRecord } from '../../../domain/backupRecords';

const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
const createdAt = '2026-06-10T10:00:00.000Z';

/** Returns a value with the longest text and lists that `schema` permits. */
function createLargestValue(schema) {
  if (schema.$ref) return createLargestValue(schemas[schema.$ref.split('/').at(-1)]);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'string') return 'a'.repeat(schema.maxLength);
  if (schema.type === 'array') return Array(schema.maxItems).fill(createLargestValue(schema.items));
  if (schema.type === 'boolean') return false;
  return Object.fromEntries(
    Object.entries(schema.properties).map(([name, field]) => [name, createLargestValue(field)]),
  );
}

test('a backup holds the largest analysis that the server can return', () => {
  const scan = {
    id: 'scan',
    bumpId: 'bump',
    photoFileName: 'scan.jpg',
    takenAt: createdAt,
    createdAt,
    status: 'done',
    note: '',
    attempts: 0,
    failureReason: null,
    nextAttemptAt: null,
    warningSigns: [],
    analysis: { id: 'analysis', createdAt, ...createLargestValue(schemas.Analysis) },
  };

  expect(parseRecord('scans', scan)).toEqual(scan);
});

test.each(['UserMessage', 'AssistantMessage'])('a backup holds the largest %s', (schemaName) => {
  const message = {
    id: 'message',
    scanId: null,
    createdAt,
    status: 'sent',
    ...createLargestValue(schemas[schemaName]),
  };

  expect(parseRecord('messages', message)).toEqual(message);
});
