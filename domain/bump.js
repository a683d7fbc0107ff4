export const BODY_AREAS = ['face', 'neck', 'chest', 'back', 'arm', 'leg', 'other'];
export const LABEL_MAX_LENGTH = 40;

/** Returns the label on one line without surrounding whitespace, or null when it is blank. */
export function normalizeLabel(label) {
  return label?.replace(/\s+/g, ' ').trim() || null;
}
