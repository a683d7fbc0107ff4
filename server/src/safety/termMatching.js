/** Lower-case words separated by single spaces, without accents, apostrophes or punctuation. */
export function normalizeText(text) {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replaceAll('æ', 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/**
 * Returns the pattern source for any one of `termList`: comma-separated regular expressions over
 * normalized text. The list may span lines.
 */
export function defineTerms(termList) {
  const terms = termList.split(/,\s/).map((term) => term.trim());
  return `(?:${terms.join('|')})`;
}

/** Like `defineTerms`, but also matches plurals and possessives: "Cetaphil's" is "cetaphils". */
export function defineNames(nameList) {
  return `${defineTerms(nameList)}s?`;
}

/** Pattern source for `first`, then at most `maxGap` words, then `second`. */
export function defineSequence(first, second, maxGap) {
  return `${first}(?:(?: \\w+){0,${maxGap}}? )?${second}`;
}

/** Pattern source for `first` and `second` in either order, at most `maxGap` words apart. */
export function definePair(first, second, maxGap) {
  return `${defineSequence(first, second, maxGap)}|${defineSequence(second, first, maxGap)}`;
}

/**
 * Returns a function that lists the whole-word matches of `patterns` in normalized text.
 * Matches of `exceptions`, the unrelated uses of the same words, are masked first.
 */
export function createTermFinder({ patterns, exceptions = [] }) {
  const compilePattern = (source) => new RegExp(`\\b(?:${source})\\b`, 'g');
  const termPattern = compilePattern(patterns.join('|'));
  const exceptionPatterns = exceptions.map(compilePattern);

  return function findTerms(normalizedText) {
    if (normalizedText.search(termPattern) === -1) return [];
    const maskedText = exceptionPatterns.reduce(
      (text, pattern) => text.replace(pattern, '_'),
      normalizedText,
    );
    return maskedText.match(termPattern) ?? [];
  };
}
