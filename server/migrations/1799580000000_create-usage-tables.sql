-- Up Migration

-- rate-limiter-flexible inserts by position, so the column order is fixed.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint -- Unix time in milliseconds
);

CREATE TABLE daily_usage (
  day date NOT NULL, -- UTC
  operation text NOT NULL, -- analyze or chat
  outcome text NOT NULL, -- ok or an error code
  request_count bigint NOT NULL,
  model_call_count bigint NOT NULL,
  input_tokens bigint NOT NULL,
  output_tokens bigint NOT NULL,
  PRIMARY KEY (day, operation, outcome)
);

CREATE TABLE daily_reports (
  day date NOT NULL, -- UTC
  content_type text NOT NULL,
  reason text NOT NULL,
  report_count bigint NOT NULL,
  PRIMARY KEY (day, content_type, reason)
);

-- Down Migration

DROP TABLE daily_reports, daily_usage, rate_limits;
