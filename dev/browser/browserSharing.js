/** A page cannot write a PDF, so the "printed" file holds the HTML. */
export function createBrowserPrinter() {
  return { printToFile: async (html) => URL.createObjectURL(new Blob([html])) };
}

/** Downloads the file in place of the share sheet. */
export function createBrowserSharing(fileSystem) {
  return {
    async shareFile(uri, extension) {
      const fileName = uri.split('/').at(-1);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await fileSystem.readBlob(uri));
      link.download = extension === 'pdf' ? `${fileName}.html` : fileName;
      link.click();
    },
  };
}
