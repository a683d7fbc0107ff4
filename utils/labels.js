import { getErrorCode } from '../domain/AppError';
import { translate } from '../i18n';

/** Joins the parts of a caption, skipping empty ones. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of a screen reader label, skipping empty ones. */
export function joinSpoken(...parts) {
  return parts.filter(Boolean).join(', ');
}

export function getBumpName({ label, bodyArea }) {
  return label ?? translate(`bodyAreas.${bodyArea}`);
}

/** Returns the body area, unless it already serves as the bump's name. */
export function getBumpAreaCaption({ label, bodyArea }) {
  return label && translate(`bodyAreas.${bodyArea}`);
}

export function getScanTitle({ isLocked, analysis }) {
  if (isLocked) return translate('scan.lockedTitle');
  return analysis?.bumpType ?? translate('scan.unanalyzedTitle');
}

export function getErrorCodeMessage(errorCode, values) {
  return translate(`errors.${errorCode}`, values);
}

export function getErrorMessage(error, values) {
  return getErrorCodeMessage(getErrorCode(error), values);
}

export function formatWarningSigns(warningSigns) {
  return warningSigns.map((sign) => translate(`warningSigns.names.${sign}`)).join(', ');
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
