import * as v from 'valibot';
import { AppError } from './AppError';
import { analysisSchema } from './analysisSchema';
import { BODY_AREAS, LABEL_MAX_LENGTH } from './bump';
import { WARNING_SIGNS } from './careWarning';
import { MESSAGE_MAX_LENGTH } from './chat';
import { REMINDER_INTERVALS } from './reminders';
import { FAILURE_REASONS, NOTE_MAX_LENGTH, SCAN_STATUSES } from './scanStatus';

const REPLY_MAX_LENGTH = 2000;

// SQLite and the API contract both measure text in code points.
const limitText = (maxLength) => v.pipe(v.string(), v.maxCodePoints(maxLength));
const limitArray = (itemSchema, maxCount) => v.pipe(v.array(itemSchema), v.maxLength(maxCount));

// Neither pattern admits a separator, so a value is safe in a route and in a file URI.
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const fileNameSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/));

/** The database sorts timestamps as text, so only the form of `toISOString` is valid. */
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => new Date(text).toJSON() === text),
);

const bumpSchema = v.object({
  id: idSchema,
  label: v.nullable(limitText(LABEL_MAX_LENGTH)),
  bodyArea: v.picklist(BODY_AREAS),
  createdAt: timestampSchema,
  archived: v.boolean(),
  reminderInterval: v.nullable(v.picklist(REMINDER_INTERVALS)),
});

/** An analysis can be attached to a chat request, so the limits of server/openapi.yaml apply. */
const storedAnalysisSchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  ...analysisSchema.entries,
  bumpType: limitText(60),
  summary: limitText(400),
  causes: limitArray(limitText(160), 4),
  triggers: limitArray(limitText(30), 6),
  healingTimeline: limitText(300),
  professionalReason: limitText(300),
  productSuggestions: limitArray(
    v.object({
      category: limitText(60),
      keyIngredient: limitText(60),
      reason: limitText(200),
      usageTip: limitText(200),
    }),
    4,
  ),
});

const scanSchema = v.pipe(
  v.object({
    id: idSchema,
    bumpId: idSchema,
    photoFileName: fileNameSchema,
    takenAt: timestampSchema,
    createdAt: timestampSchema,
    status: v.picklist(SCAN_STATUSES),
    note: limitText(NOTE_MAX_LENGTH),
    attempts: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
    failureReason: v.nullable(v.picklist(FAILURE_REASONS)),
    nextAttemptAt: v.nullable(timestampSchema),
    warningSigns: limitArray(v.picklist(WARNING_SIGNS), WARNING_SIGNS.length),
    analysis: v.nullable(storedAnalysisSchema),
  }),
  v.forward(
    v.check((scan) => (scan.status === 'done') === (scan.analysis !== null)),
    ['analysis'],
  ),
  v.transform((scan) => (scan.status === 'analyzing' ? { ...scan, status: 'pending' } : scan)),
);

const createMessageSchema = (role, maxLength) =>
  v.object({
    id: idSchema,
    role: v.literal(role),
    text: v.pipe(limitText(maxLength), v.nonEmpty()),
    scanId: v.nullable(idSchema),
    createdAt: timestampSchema,
    status: v.pipe(
      v.picklist(['sending', 'sent', 'failed']),
      v.transform((status) => (status === 'sending' ? 'failed' : status)),
    ),
  });

const RECORD_SCHEMAS = {
  bumps: bumpSchema,
  scans: scanSchema,
  messages: v.variant('role', [
    createMessageSchema('user', MESSAGE_MAX_LENGTH),
    createMessageSchema('assistant', REPLY_MAX_LENGTH),
  ]),
};

/**
 * Returns the fields of `value` that a backup holds. A request that was in flight does not continue
 * after an import, so `analyzing` becomes `pending` and `sending` becomes `failed`.
 *
 * @param {'bumps' | 'scans' | 'messages'} collectionName
 */
export function parseRecord(collectionName, value) {
  const result = v.safeParse(RECORD_SCHEMAS[collectionName], value, { abortEarly: true });
  if (result.success) return result.output;
  // The message reaches the device log, so it names the field and omits the value.
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'type';
  throw new AppError('backup_damaged', `A record in ${collectionName} has an invalid ${fieldPath}`);
}

function checkUnique(name, values) {
  if (new Set(values).size < values.length) {
    throw new AppError('backup_damaged', `Two records have the same ${name}`);
  }
}

/** Checks the constraints that span records. */
export function checkRecordRelations({ bumps, scans, messages }) {
  const getIds = (records) => records.map((record) => record.id);
  checkUnique('bump ID', getIds(bumps));
  checkUnique('scan ID', getIds(scans));
  checkUnique('analysis ID', getIds(scans.flatMap((scan) => scan.analysis ?? [])));
  checkUnique('message ID', getIds(messages));
  // Some file systems ignore case.
  const fileNames = scans.map((scan) => scan.photoFileName.toLowerCase());
  checkUnique('photo file name', fileNames);

  const bumpIds = new Set(getIds(bumps));
  if (scans.some((scan) => !bumpIds.has(scan.bumpId))) {
    throw new AppError('backup_damaged', "A scan's bumpId is not among the backup's bumps");
  }
}
