import { printToFileAsync } from 'expo-print';

// In points. iOS takes its margins from this option, and Android from the document's @page rule.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const printer = {
  /** Resolves with the URI of a temporary PDF. */
  printToFile: async (html) => (await printToFileAsync({ html, margins: MARGINS })).uri,
};
