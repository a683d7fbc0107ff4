import Ajv from 'ajv';
import { parseJson } from '../text/parseJson.js';
import { ACCEPTED_ANALYSIS_SCHEMA } from './analysisSchema.js';

const matchesSchema = new Ajv({ removeAdditional: true }).compile(ACCEPTED_ANALYSIS_SCHEMA);

/** Returns the analysis in the model's reply, or undefined if the reply is invalid. */
export function parseAnalysis(text) {
  // Providers that ignore the response schema often wrap the object in a code fence.
  const analysis = parseJson(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  if (!matchesSchema(analysis)) return undefined;
  const hasDescription = analysis.bumpType.trim() !== '' && analysis.summary.trim() !== '';
  return analysis.notSkin || hasDescription ? analysis : undefined;
}
