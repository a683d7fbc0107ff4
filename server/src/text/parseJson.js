/** Returns undefined for invalid JSON. The SyntaxError is discarded because it quotes `text`. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
