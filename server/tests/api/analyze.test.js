import { describe, expect, test } from 'vitest';
import { ANALYSIS_FIXTURES } from '../../dev/analysisFixtures.js';
import { USER_ID } from '../support/apiClient.js';
import { expectProblem, getSchemaErrors } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import { JPEG } from '../support/images.js';
import {
  INPUT_TOKENS,
  OUTPUT_TOKENS,
  respondWithAnalysis,
  respondWithText,
} from '../support/mockProvider.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();
const { mild, notSkin } = ANALYSIS_FIXTURES;

async function analyzeWith(...responders) {
  const server = await startTestServer(database, { responders });
  return { response: await server.postAnalyze(), requests: server.provider.requests };
}

describe('the model request', () => {
  test('goes to the configured endpoint with the key and the model name', async () => {
    const { requests } = await analyzeWith(respondWithAnalysis());

    expect(requests).toMatchObject([
      {
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer test-api-key', 'content-type': 'application/json' },
        body: { model: 'test-model', max_completion_tokens: 4000 },
      },
    ]);
  });

  test('carries the system prompt and the unchanged photo', async () => {
    const { requests } = await analyzeWith(respondWithAnalysis());

    const url = `data:image/jpeg;base64,${JPEG.toString('base64')}`;
    expect(requests[0].body.messages).toMatchObject([
      { role: 'system', content: expect.stringContaining('never a diagnosis') },
      { role: 'user', content: [{ type: 'text' }, { type: 'image_url', image_url: { url } }] },
    ]);
  });

  test('asks for a strict schema with every Analysis field', async () => {
    const { requests } = await analyzeWith(respondWithAnalysis());

    const { type, json_schema: jsonSchema } = requests[0].body.response_format;
    expect({ type, strict: jsonSchema.strict }).toEqual({ type: 'json_schema', strict: true });
    expect(jsonSchema.schema.required.toSorted()).toEqual(Object.keys(mild).toSorted());
  });

  test('lists the product catalog as enums', async () => {
    const { requests } = await analyzeWith(respondWithAnalysis());

    const { schema } = requests[0].body.response_format.json_schema;
    const { category, keyIngredient } = schema.properties.productSuggestions.items.properties;
    expect(category.enum).toContain('salicylic acid cleanser');
    expect(keyIngredient.enum).toContain('salicylic acid');
  });

  test('omits the user ID', async () => {
    const { requests } = await analyzeWith(respondWithAnalysis());

    expect(JSON.stringify([requests[0].headers, requests[0].body])).not.toContain(USER_ID);
  });

  test('uses max_tokens when MODEL_TOKEN_LIMIT_FIELD selects it', async () => {
    const settings = { MODEL_TOKEN_LIMIT_FIELD: 'max_tokens' };
    const server = await startTestServer(database, { settings });

    await server.postAnalyze();

    expect(Object.keys(server.provider.requests[0].body).toSorted()).toEqual([
      'max_tokens',
      'messages',
      'model',
      'response_format',
    ]);
  });
});

describe('valid model output', () => {
  test.each([
    ['an analysis', JSON.stringify(mild), mild],
    ['a not-skin result', JSON.stringify(notSkin), notSkin],
    ['JSON in a code fence', `\`\`\`json\n${JSON.stringify(mild)}\n\`\`\``, mild],
    ['JSON with an extra field', JSON.stringify({ ...mild, note: null }), mild],
  ])('%s is returned after one call', async (description, text, expected) => {
    const { response, requests } = await analyzeWith(respondWithText(text));

    expect(response.body).toEqual(expected);
    expect(requests).toHaveLength(1);
  });

  test('a red flag forces seeProfessional', async () => {
    const { response } = await analyzeWith(respondWithAnalysis({ summary: 'Slight bleeding.' }));

    expect(response.body.seeProfessional).toBe(true);
  });

  test('a red flag beyond the length limit still forces seeProfessional', async () => {
    const summary = `${'A small bump. '.repeat(40)}It is bleeding.`;

    const { response } = await analyzeWith(respondWithAnalysis({ summary }));

    expect(response.body.summary).not.toContain('bleeding');
    expect(response.body.seeProfessional).toBe(true);
  });

  test('overlong text and lists are shortened to the contract', async () => {
    const labels = Array.from({ length: 9 }, (value, index) => `${index} long label `.repeat(20));
    const fields = { bumpType: labels[0], causes: labels, triggers: labels };

    const { response } = await analyzeWith(respondWithAnalysis(fields));

    expect(getSchemaErrors('Analysis', response.body)).toEqual([]);
  });

  test('empty and repeated list items are removed', async () => {
    const triggers = ['Stress', ' ', 'Stress', 'Sweat'];

    const { response } = await analyzeWith(respondWithAnalysis({ triggers }));

    expect(response.body.triggers).toEqual(['Stress', 'Sweat']);
  });

  test('a link in the summary is removed', async () => {
    const summary = 'A pimple (https://example.com).';

    const { response } = await analyzeWith(respondWithAnalysis({ summary }));

    expect(response.body.summary).toBe('A pimple.');
  });

  test('a product outside the catalog is dropped without failing the analysis', async () => {
    const [product] = mild.productSuggestions;
    const productSuggestions = [{ ...product, category: 'retinoid cream' }, product];

    const { response } = await analyzeWith(respondWithAnalysis({ productSuggestions }));

    expect(response.body.productSuggestions).toEqual([product]);
  });
});

describe('invalid model output', () => {
  const truncatedText = JSON.stringify(mild).slice(0, 700);

  test('is retried, and a valid second reply is returned', async () => {
    const { response } = await analyzeWith(respondWithText('{'), respondWithAnalysis());

    expect(response.body).toEqual(mild);
  });

  test.each([
    ['prose', respondWithText('It looks like a pimple.')],
    ['no content', respondWithText(null)],
    ['truncated JSON', respondWithText(truncatedText, { finishReason: 'length' })],
    ['a missing field', respondWithAnalysis({ severity: undefined })],
    ['an unknown severity', respondWithAnalysis({ severity: 'critical' })],
    ['a string for a boolean', respondWithAnalysis({ seeProfessional: 'false' })],
    ['a blank summary', respondWithAnalysis({ summary: ' ' })],
  ])('%s twice gives 422 after exactly two calls', async (description, responder) => {
    const { response, requests } = await analyzeWith(responder);

    expectProblem(response, 422, 'unreadable_output');
    expect(requests).toHaveLength(2);
  });
});

describe('daily totals', () => {
  const readTotals = () =>
    database.query(`
      SELECT operation, outcome, request_count::int AS requests, model_call_count::int AS calls,
        input_tokens::int AS input, output_tokens::int AS output
      FROM daily_usage`);

  test('sum the requests and the tokens of every attempt', async () => {
    const responders = [respondWithText('{'), respondWithAnalysis()];
    const server = await startTestServer(database, { responders });

    await server.postAnalyze();
    await server.postAnalyze();

    expect(await readTotals()).toEqual([
      {
        operation: 'analyze',
        outcome: 'ok',
        requests: 2,
        calls: 3,
        input: 3 * INPUT_TOKENS,
        output: 3 * OUTPUT_TOKENS,
      },
    ]);
  });

  test('record the tokens of a failed request under its error code', async () => {
    await analyzeWith(respondWithText('{'));

    expect(await readTotals()).toMatchObject([
      { outcome: 'unreadable_output', requests: 1, input: 2 * INPUT_TOKENS },
    ]);
  });
});
