import { insertBump } from '../../../../services/database/bumpRepository';
import { insertMessage } from '../../../../services/database/chatRepository';
import {
  insertAnalysis,
  insertScan,
  updateScanState,
} from '../../../../services/database/scanRepository';

export const createBump = (overrides) => ({
  id: 'bump-1',
  label: 'Left cheek',
  bodyArea: 'face',
  createdAt: '2026-03-01T09:00:00.000Z',
  archived: false,
  reminderInterval: null,
  ...overrides,
});

export const createAnalysis = (overrides) => ({
  id: 'analysis-1',
  createdAt: '2026-03-01T09:00:07.250Z',
  bumpType: 'Inflamed papule',
  confidence: 'medium',
  severity: 'moderate',
  summary: 'A small, raised red bump without a visible head, typical of an inflamed pore.',
  causes: ['A pore blocked by oil and dead skin cells.', 'Bacteria inside the blocked pore.'],
  triggers: ['Stress', 'Touching the face', 'Heavy creams'],
  healingTimeline: 'Bumps like this usually flatten in one to two weeks.',
  seeProfessional: false,
  professionalReason: 'See a dermatologist if it is still there after four weeks.',
  productSuggestions: [
    {
      category: 'salicylic acid cleanser',
      keyIngredient: 'salicylic acid',
      reason: 'It loosens the dead skin cells that block pores.',
      usageTip: 'Start with once a day, and follow with a moisturizer.',
    },
  ],
  notSkin: false,
  ...overrides,
});

export const createScan = ({ id = 'scan-1', status = 'done', ...overrides } = {}) => ({
  id,
  bumpId: 'bump-1',
  photoFileName: `${id}.jpg`,
  takenAt: '2026-03-01T08:58:12.000Z',
  createdAt: '2026-03-01T09:00:00.000Z',
  status,
  note: '',
  attempts: 0,
  failureReason: null,
  nextAttemptAt: null,
  warningSigns: [],
  analysis: status === 'done' ? createAnalysis({ id: `analysis-${id}` }) : null,
  ...overrides,
});

export const createMessage = (overrides) => ({
  id: 'message-1',
  role: 'user',
  text: 'How long will it take to heal?',
  scanId: null,
  createdAt: '2026-03-01T09:05:00.000Z',
  status: 'sent',
  ...overrides,
});

/** Two bumps, three scans and two messages that use every field. */
export const createHistory = () => ({
  bumps: [
    createBump({ reminderInterval: 'weekly' }),
    createBump({ id: 'bump-2', label: null, bodyArea: 'arm', archived: true }),
  ],
  scans: [
    createScan({ note: 'Itchy 🙁\nSince "Monday"', warningSigns: ['bleeding', 'fever'] }),
    createScan({
      id: 'scan-2',
      takenAt: '2026-03-08T10:00:00.000Z',
      createdAt: '2026-03-08T10:00:30.000Z',
      status: 'pending',
      attempts: 1,
      failureReason: 'timeout',
      nextAttemptAt: '2026-03-08T10:01:15.000Z',
    }),
    createScan({ id: 'scan-3', bumpId: 'bump-2', status: 'failed', failureReason: 'skipped' }),
  ],
  messages: [
    createMessage({ scanId: 'scan-1' }),
    createMessage({
      id: 'message-2',
      role: 'assistant',
      text: 'Usually one to two weeks.',
      createdAt: '2026-03-01T09:05:03.000Z',
    }),
  ],
});

export async function insertRecords(connection, { bumps = [], scans = [], messages = [] }) {
  for (const bump of bumps) await insertBump(connection, bump);
  for (const scan of scans) {
    await insertScan(connection, scan);
    await updateScanState(connection, scan.id, scan);
    if (scan.analysis) await insertAnalysis(connection, { ...scan.analysis, scanId: scan.id });
  }
  for (const message of messages) await insertMessage(connection, message);
}
