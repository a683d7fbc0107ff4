import { ApiError } from '../ApiError.js';
import { API_SCHEMAS } from '../openapi.js';
import { removeLinks } from '../safety/links.js';
import { removeRecommendations } from '../safety/removeRecommendations.js';
import { shortenText } from '../text/shortenText.js';
import { buildAnalysisMessage, CHAT_SYSTEM_PROMPT } from './chatPrompt.js';

/** Returns reply text that is valid as an assistant message in the next request. */
export async function createChatReply(session, { messages, analysis }) {
  const completion = await session.requestCompletion({
    messages: [
      { role: 'system', text: CHAT_SYSTEM_PROMPT },
      ...(analysis ? [buildAnalysisMessage(analysis)] : []),
      ...messages,
    ],
  });
  if (completion.isTruncated) {
    throw new ApiError('unreadable_output', "The model's reply was cut off.");
  }

  const userTexts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const reply = removeRecommendations(removeLinks(completion.text), userTexts.join('\n')).trim();
  if (!/[\p{L}\p{N}]/u.test(reply)) {
    throw new ApiError('unreadable_output', "The model's reply has no usable text.");
  }
  return shortenText(reply, API_SCHEMAS.AssistantText.maxLength);
}
