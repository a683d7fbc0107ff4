import { lightFormat } from 'date-fns/lightFormat';

/** Writes a file to the export directory and offers it through the system share sheet. */
export function createExportService({ temporaryFiles, sharing, appLock, clock }) {
  /**
   * @param {object} options
   * @param {string} options.baseName The file name, to which the date and `extension` are added.
   * @param {'jpg' | 'pdf' | 'zip'} options.extension
   * @param {(uri: string) => Promise<void>} options.writeFile
   */
  async function shareFile({ baseName, extension, writeFile }) {
    const date = lightFormat(clock.getNow(), 'yyyy-MM-dd');
    const uri = await temporaryFiles.prepareExportUri(`${baseName}-${date}.${extension}`);
    await writeFile(uri);
    await appLock.waitUntilUnlocked();
    await appLock.runExternalActivity(() => sharing.shareFile(uri, extension));
  }

  return { shareFile };
}
