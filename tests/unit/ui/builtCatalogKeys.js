import { PHASE_APPEARANCE } from '../../../components/scan/phaseAppearance';
import { CHANGE_APPEARANCE } from '../../../components/bump/changeAppearance';
import { analysisSchema } from '../../../domain/analysisSchema';
import { BODY_AREAS } from '../../../domain/bump';
import { WARNING_SIGNS } from '../../../domain/careWarning';
import { REMINDER_INTERVALS } from '../../../domain/reminders';
import { FAILURE_REASONS } from '../../../domain/scanStatus';
import { SEVERITIES } from '../../../domain/severity';

/** Returns every key that takes one part from each argument, which is a part or a list of them. */
function combineKeys(...partLists) {
  return partLists
    .map((parts) => [parts].flat())
    .reduce((keys, parts) => keys.flatMap((key) => parts.map((part) => `${key}.${part}`)));
}

const PHASES = Object.keys(PHASE_APPEARANCE);
const PHASES_WITHOUT_FAILURE = PHASES.filter((phase) => !['failed', 'retrying'].includes(phase));
const REQUEST_ERROR_CODES = FAILURE_REASONS.filter(
  (code) => !['not_skin', 'skipped'].includes(code),
);

const FEATURE_LISTS = {
  'about.method.sections': ['analysis', 'checks', 'limits', 'skinTone', 'doctor'],
  'about.privacy.sections': ['device', 'sent', 'server', 'provider', 'control'],
  'about.terms.sections': ['purpose', 'use', 'subscription', 'data', 'warranty'],
  'capture.tips': ['light', 'distance', 'focus'],
  'disclaimer.points': ['education', 'professional', 'privacy'],
  'paywall.benefits': ['scans', 'details', 'chat', 'history'],
};

const CONFIRMATIONS = [
  'bump.deleteConfirmation',
  'capture.discardConfirmation',
  'chat.clearConfirmation',
  'scan.deleteConfirmation',
];

/** The catalog keys that the app builds at run time, which a search of the source cannot find. */
export const BUILT_CATALOG_KEYS = [
  combineKeys('about', ['disclaimer', 'method', 'privacy', 'terms'], ['name', 'title']),
  combineKeys(
    'backup',
    ['export', 'import'],
    ['title', 'message', 'confirm', 'progress', 'failed'],
  ),
  combineKeys('billing.errors', ['cancelled', 'unavailable', 'network']),
  combineKeys('bodyAreas', BODY_AREAS),
  combineKeys('bump.advice', ['worsened', 'unhealed']),
  combineKeys('camera.overlayLevels', ['off', 'faint', 'medium', 'strong']),
  combineKeys('changes', Object.keys(CHANGE_APPEARANCE)),
  combineKeys('compare.modes', ['sideBySide', 'slider']),
  combineKeys('confidences', analysisSchema.entries.confidence.options),
  combineKeys('contentReport.reasons', ['inaccurate', 'unsafe', 'offensive', 'other']),
  combineKeys('contentReport.titles', ['analysis', 'chat_message']),
  combineKeys('errors', REQUEST_ERROR_CODES),
  combineKeys('failures', FAILURE_REASONS, ['title', 'message']),
  combineKeys('history.noMatches.titles', SEVERITIES),
  combineKeys('permissions', ['camera', 'library', 'notifications'], ['title', 'message']),
  combineKeys('phases', PHASES, 'chip'),
  combineKeys('phases', PHASES_WITHOUT_FAILURE, ['title', 'message']),
  combineKeys('recovery.messages', ['storage_full', 'database_newer']),
  combineKeys('reminders.intervals', ['off', ...REMINDER_INTERVALS]),
  combineKeys('severities', SEVERITIES),
  combineKeys('warningSigns.names', WARNING_SIGNS),
  combineKeys(CONFIRMATIONS, ['title', 'message', 'confirm']),
  ...Object.entries(FEATURE_LISTS).map(([key, names]) =>
    combineKeys(key, names, ['title', 'body']),
  ),
].flat();
