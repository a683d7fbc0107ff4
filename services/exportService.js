import { lightFormat } from 'date-fns/lightFormat';

/** Writes a file to the export directory and offers it through the system share sheet. */
export function createExportService(dependencies) {
  const { temporaryFiles, fileSystem, viewCapture, sharing, appLock, clock } = dependencies;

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

  /** Shares a picture of the rendered view at `viewRef`. */
  function shareView(viewRef, baseName) {
    const writeFile = async (uri) =>
      fileSystem.writeBase64(uri, await viewCapture.captureBase64(viewRef));
    return shareFile({ baseName, extension: 'jpg', writeFile });
  }

  return { shareFile, shareView };
}
