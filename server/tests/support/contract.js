import Ajv from 'ajv';
import { expect } from 'vitest';
import { API_SCHEMAS } from '../../src/openapi.js';

const ajv = new Ajv({ strict: false }).addSchema({ components: { schemas: API_SCHEMAS } }, 'api');

/** Returns the violations of the named schema in openapi.yaml. */
export function getSchemaErrors(schemaName, value) {
  ajv.validate(`api#/components/schemas/${schemaName}`, value);
  return ajv.errors ?? [];
}

export function expectProblem(response, status, code) {
  expect(response).toMatchObject({
    status,
    type: 'application/problem+json',
    body: { status, code },
  });
  expect(getSchemaErrors('Problem', response.body)).toEqual([]);
}
