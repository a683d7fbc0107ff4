const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

const countCodePoints = (text) => [...text].length;

function takeGraphemes(text, maxLength) {
  let prefix = '';
  let length = 0;
  for (const { segment } of graphemeSegmenter.segment(text)) {
    length += countCodePoints(segment);
    if (length > maxLength) break;
    prefix += segment;
  }
  return prefix;
}

/**
 * Limits `text` to `maxLength` code points, the unit of JSON Schema's maxLength. It cuts after a
 * sentence if that keeps at least half, and otherwise after a word, with an ellipsis.
 */
export function shortenText(text, maxLength) {
  if (countCodePoints(text) <= maxLength) return text;
  const prefix = takeGraphemes(text, maxLength - 1);
  const wholeSentences = prefix.match(/^.*[.!?](?=\s)/s)?.[0] ?? '';
  if (wholeSentences.length >= prefix.length / 2) return wholeSentences;
  return `${prefix.replace(/\s+\S*$/, '')}…`;
}
