import { parseISO } from 'date-fns/parseISO';

export const STORED_PHOTO_FORMAT = { maxEdge: 2048, quality: 0.9 };
export const UPLOAD_PHOTO_FORMAT = { maxEdge: 1024, quality: 0.8 };
export const UPLOAD_MAX_BYTES = 2 * 1024 * 1024;

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const EXIF_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

// A camera whose clock was never set reports a date in 1970, 1980 or 2000.
const MIN_EXIF_YEAR = 2001;

/** Scales a size down to `maxEdge`. It never enlarges, and no side falls below 1 px. */
export function fitWithinEdge({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getCenteredSquare({ width, height }) {
  const edge = Math.min(width, height);
  return {
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  };
}

/** Returns the EXIF capture time when it is valid and not after `now`, else `now`. */
export function getTakenAt(exif, now) {
  const match = EXIF_DATE_PATTERN.exec(exif?.DateTimeOriginal);
  if (!match) return now;
  const [, year, month, day, time] = match;
  const offset = EXIF_OFFSET_PATTERN.test(exif.OffsetTimeOriginal) ? exif.OffsetTimeOriginal : '';
  const takenAt = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  return Number(year) >= MIN_EXIF_YEAR && takenAt <= now ? takenAt : now;
}
