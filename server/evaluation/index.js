import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';
import { runCommand, SetupError } from '../src/commandLine.js';
import { loadEnvironment, parseModelConfig } from '../src/config.js';
import { createModelClient } from '../src/model/createModelClient.js';
import { evaluatePhoto, preparePhoto } from './evaluatePhoto.js';
import { formatReport } from './formatReport.js';
import { parseLabels } from './parseLabels.js';

const CONCURRENCY = 4;

function getLabelsPath() {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) {
    throw new SetupError('Usage: npm run evaluate --prefix server -- labels.csv');
  }
  // npm runs the script in server/, and passes the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', commandArguments[0]);
}

/** Reads every label and photo, so that a mistake is found before the first paid request. */
async function loadSamples(labelsPath) {
  const bytes = await readFile(labelsPath).catch((error) => {
    throw new SetupError(`Cannot read ${labelsPath} (${error.code}).`);
  });
  const { labels, missingColumns } = parseLabels(bytes);
  if (missingColumns.length > 0) console.error(`Columns not found: ${missingColumns.join(', ')}`);

  console.error(`Reading ${labels.length} photos`);
  async function loadSample(label) {
    const photoPath = path.resolve(path.dirname(labelsPath), label.photo);
    const jpeg = await preparePhoto(photoPath).catch((error) => {
      throw new SetupError(`Line ${label.line}: cannot read "${label.photo}". ${error.message}`);
    });
    return { label, jpeg };
  }
  return pMap(labels, loadSample, { concurrency: CONCURRENCY });
}

function describeResult({ analysis, error }) {
  if (error) return `failed: ${error.message}`;
  if (analysis.notSkin) return 'not skin';
  return `${analysis.bumpType}, ${analysis.severity}${analysis.seeProfessional ? ', referred' : ''}`;
}

await runCommand(async () => {
  const labelsPath = getLabelsPath();
  const config = parseModelConfig(loadEnvironment());
  const samples = await loadSamples(labelsPath);
  const model = { callModel: createModelClient(config), timeoutMs: config.MODEL_TIMEOUT_MS };

  let completedCount = 0;
  async function evaluateSample({ label, jpeg }) {
    const result = await evaluatePhoto(model, jpeg);
    completedCount += 1;
    console.error(
      `[${completedCount}/${samples.length}] ${label.photo}: ${describeResult(result)}`,
    );
    return { label, ...result };
  }
  const results = await pMap(samples, evaluateSample, { concurrency: CONCURRENCY });

  if (results.every(({ error }) => error)) {
    throw new SetupError('Every request failed. Check the MODEL_* settings.');
  }
  console.log(`Model: ${config.MODEL_NAME}\n\n${formatReport(results)}`);
});
