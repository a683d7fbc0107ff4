import { AppError } from '../../domain/AppError';
import { buildReportHtml } from './reportHtml';

/** The printer holds every photo in memory, so a report lists at most this many latest scans. */
const MAX_SCAN_COUNT = 100;
const REPORT_PHOTO_FORMAT = { maxEdge: 800, quality: 0.75 };

/** The PDF report for a doctor. It reads through `scanReader`, so the free limits apply. */
export function createReportService(dependencies) {
  const { scanReader, photoEncoder, fileSystem, printer, exporter, clock } = dependencies;

  // iOS cannot load local files while printing, so photos are embedded.
  async function embedPhoto(scan) {
    if (!scan.photoUri || !(await fileSystem.hasFile(scan.photoUri))) return scan;
    try {
      const photoBase64 = await photoEncoder.encodeBase64(scan.photoUri, REPORT_PHOTO_FORMAT);
      return { ...scan, photoBase64 };
    } catch (error) {
      if (error.code === 'photo_undecodable') return scan;
      throw error;
    }
  }

  async function createHtml(bumpId) {
    const overview = await scanReader.getBumpOverview(bumpId);
    if (!overview) throw new AppError('unexpected', `Bump ${bumpId} does not exist`);
    const latestScans = await scanReader.listBumpScans(bumpId, {
      offset: 0,
      limit: MAX_SCAN_COUNT,
    });
    // A locked scan appears only for its warning, which is never withheld.
    const listedScans = latestScans.filter((scan) => !scan.isLocked || scan.careWarning).reverse();
    const scans = [];
    for (const scan of listedScans) scans.push(await embedPhoto(scan));
    return buildReportHtml({ ...overview, scans, now: clock.getNow() });
  }

  function shareDoctorReport(bumpId) {
    return exporter.shareFile({
      baseName: 'dapple-report',
      extension: 'pdf',
      async writeFile(uri) {
        await fileSystem.moveFile(await printer.printToFile(await createHtml(bumpId)), uri);
      },
    });
  }

  return { shareDoctorReport };
}
