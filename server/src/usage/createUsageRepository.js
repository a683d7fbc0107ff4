import { throwDatabaseUnavailable } from '../database/databaseError.js';

const RECORD_REQUEST_SQL = `
  INSERT INTO daily_usage AS total
    (day, operation, outcome, request_count, model_call_count, input_tokens, output_tokens)
  VALUES ((now() AT TIME ZONE 'UTC')::date, $1, $2, 1, $3, $4, $5)
  ON CONFLICT (day, operation, outcome) DO UPDATE SET
    request_count = total.request_count + 1,
    model_call_count = total.model_call_count + excluded.model_call_count,
    input_tokens = total.input_tokens + excluded.input_tokens,
    output_tokens = total.output_tokens + excluded.output_tokens`;

const RECORD_REPORT_SQL = `
  INSERT INTO daily_reports AS total (day, content_type, reason, report_count)
  VALUES ((now() AT TIME ZONE 'UTC')::date, $1, $2, 1)
  ON CONFLICT (day, content_type, reason) DO UPDATE SET report_count = total.report_count + 1`;

// Reads a table, so that a database without migrations is not reported as ready.
const CHECK_AVAILABILITY_SQL = 'SELECT 1 FROM rate_limits LIMIT 1';

export function createUsageRepository(pool) {
  // A named query is prepared once per connection.
  async function runQuery(name, text, values) {
    await pool.query({ name, text, values }).catch(throwDatabaseUnavailable);
  }

  return {
    recordRequest({ operation, outcome, modelCallCount, inputTokens, outputTokens }) {
      const values = [operation, outcome, modelCallCount, inputTokens, outputTokens];
      return runQuery('record-request', RECORD_REQUEST_SQL, values);
    },
    recordReport: ({ contentType, reason }) =>
      runQuery('record-report', RECORD_REPORT_SQL, [contentType, reason]),
    checkAvailability: () => runQuery('check-availability', CHECK_AVAILABILITY_SQL),
  };
}
