import { ApiError } from '../ApiError.js';
import { applySafetyRules } from '../safety/applySafetyRules.js';
import {
  ANALYSIS_RETRY_PROMPT,
  ANALYSIS_SYSTEM_PROMPT,
  ANALYSIS_USER_PROMPT,
} from './analysisPrompt.js';
import { REQUESTED_ANALYSIS_SCHEMA } from './analysisSchema.js';
import { formatAnalysis } from './formatAnalysis.js';
import { parseAnalysis } from './parseAnalysis.js';

async function requestAnalysis(session, imageBase64, userPrompt) {
  const completion = await session.requestCompletion({
    messages: [
      { role: 'system', text: ANALYSIS_SYSTEM_PROMPT },
      { role: 'user', text: userPrompt },
    ],
    imageBase64,
    responseSchema: REQUESTED_ANALYSIS_SCHEMA,
  });
  return parseAnalysis(completion.text);
}

/** Returns the Analysis of a validated JPEG. Invalid model output is retried once. */
export async function analyzePhoto(session, imageBase64) {
  const analysis =
    (await requestAnalysis(session, imageBase64, ANALYSIS_USER_PROMPT)) ??
    (await requestAnalysis(session, imageBase64, ANALYSIS_RETRY_PROMPT));
  if (!analysis) {
    throw new ApiError('unreadable_output', 'The model returned an invalid analysis twice.');
  }
  // The rules read the full text, so shortening cannot hide a red flag.
  return formatAnalysis(applySafetyRules(analysis));
}
