import { redactScan } from '../../domain/scanAccess';
import { countRecords, findBump, listBumps } from '../database/bumpRepository';
import * as scanQueries from '../database/scanQueries';
import { readAllowance } from '../database/usageRepository';

/** The overlay is the first usable photo among this many of a bump's latest scans. */
const OVERLAY_CANDIDATE_PAGE = { offset: 0, limit: 30 };

/** Every read of scans for display. The free limits are applied here, not in the screens. */
export function createScanReader({ database, photoStore, entitlement, clock }) {
  function addPhotoUri(record) {
    return { ...record, photoUri: record.photoFileName && photoStore.getUri(record.photoFileName) };
  }

  /** Runs `operation(connection, access)`; see ScanAccess. */
  function readWithAccess(operation) {
    return database.read(async (connection) => {
      const isSubscriber = entitlement.isSubscriber();
      const latestAnalyzedScans = isSubscriber
        ? []
        : await scanQueries.listLatestAnalyzedScans(connection);
      return operation(connection, { isSubscriber, latestAnalyzedScans });
    });
  }

  /** Runs `query(connection, access)`, and redacts the scans that it returns. */
  function readScans(query) {
    return readWithAccess(async (connection, access) => {
      const scans = await query(connection, access);
      return scans.map((scan) => addPhotoUri(redactScan(scan, access)));
    });
  }

  const listBumpScans = (bumpId, page) =>
    readScans((connection) => scanQueries.listBumpScans(connection, bumpId, page));

  return {
    listBumpScans,
    countRecords: () => database.read(countRecords),
    listBumps: (page) => database.read((connection) => listBumps(connection, page)),
    getBump: (bumpId) => database.read((connection) => findBump(connection, bumpId)),

    async getScan(scanId) {
      const [scan] = await readScans(async (connection) =>
        [await scanQueries.findScan(connection, scanId)].filter(Boolean),
      );
      return scan ?? null;
    },

    listLatestScans: (page) =>
      readScans((connection) => scanQueries.listLatestScans(connection, page)),

    listAnalyzedScans: (page) =>
      readScans((connection) => scanQueries.listAnalyzedScans(connection, page)),

    /** A severity filter matches unlocked scans only, as a match would reveal the severity. */
    listHistoryScans: (severity, page) =>
      readScans((connection, access) => {
        if (access.isSubscriber || !severity) {
          return scanQueries.listHistoryScans(connection, severity, page);
        }
        const scanIds = findUnlockedIds(access, (scan) => scan.analysis.severity === severity);
        return scanQueries.listHistoryScansById(connection, scanIds, page);
      }),

    /** Resolves with the bump, its unlocked results (`points`) and its count of locked results. */
    getBumpOverview: (bumpId) =>
      readWithAccess(async (connection, access) => {
        const bump = await findBump(connection, bumpId);
        if (!bump) return null;
        const points = await listUnlockedPoints(connection, bumpId, access);
        const resultCount = await scanQueries.countAnalyzedScans(connection, bumpId);
        const lockedResultCount = resultCount - points.length;
        return { bump, points: points.map(addPhotoUri), lockedResultCount };
      }),

    /** Resolves with the URI of the bump's latest unlocked photo, or null. */
    async getOverlayPhotoUri(bumpId) {
      const scans = await listBumpScans(bumpId, OVERLAY_CANDIDATE_PAGE);
      const overlayScan = scans.find((scan) => !scan.isLocked && scan.failureReason !== 'not_skin');
      return overlayScan?.photoUri ?? null;
    },

    getAllowance: () =>
      database.read((connection) =>
        readAllowance(connection, {
          isSubscriber: entitlement.isSubscriber(),
          now: clock.getNow(),
        }),
      ),
  };
}

/** Returns the IDs of a free user's unlocked results that satisfy `predicate`. */
function findUnlockedIds({ latestAnalyzedScans }, predicate) {
  return latestAnalyzedScans.filter(predicate).map(({ id }) => id);
}

function listUnlockedPoints(connection, bumpId, access) {
  if (access.isSubscriber) return scanQueries.listSeverityPoints(connection, bumpId);
  const scanIds = findUnlockedIds(access, (scan) => scan.bumpId === bumpId);
  return scanQueries.listSeverityPointsById(connection, scanIds);
}
