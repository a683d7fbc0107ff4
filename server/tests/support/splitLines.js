/** Returns the trimmed, non-empty lines of a template literal. */
export function splitLines(text) {
  return text.trim().split(/\s*\n\s*/);
}
