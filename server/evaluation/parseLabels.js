import { parse } from 'csv-parse/sync';
import { SetupError } from '../src/commandLine.js';
import { normalizeText } from '../src/safety/termMatching.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LABEL_COLUMNS = ['bump_type', 'severity', 'see_professional', 'not_skin'];
const COLUMNS = ['photo', ...LABEL_COLUMNS, 'skin_tone'];

const EMPTY_CELL = /^(|-|#?n\/?a)$/i;
const SEVERITIES = { mild: 'mild', moderate: 'moderate', severe: 'severe' };
const BOOLEANS = {
  yes: true,
  no: false,
  true: true,
  false: false,
  y: true,
  n: false,
  1: true,
  0: false,
};

// "Bump type", "bumpType" and "bump_type" name the same column.
const normalizeColumnName = (name) => normalizeText(name).replaceAll(' ', '');

function findColumnIndexes(cells) {
  const names = cells.map(normalizeColumnName);
  return Object.fromEntries(
    COLUMNS.map((name) => [name, names.indexOf(normalizeColumnName(name))]),
  );
}

function isHeader({ cells }) {
  const indexes = findColumnIndexes(cells);
  return indexes.photo >= 0 && LABEL_COLUMNS.some((name) => indexes[name] >= 0);
}

function parseRows(bytes, options) {
  return parse(bytes, {
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    skip_records_with_empty_values: true,
    on_record: (cells, { lines }) => ({ cells: cells.map((cell) => cell.trim()), line: lines }),
    ...options,
  });
}

/** Returns the header and the rows below it. The delimiter is the one that yields a header. */
function parseTable(bytes) {
  const delimiter = DELIMITERS.find((candidate) =>
    parseRows(bytes, { delimiter: candidate, skip_records_with_error: true }).some(isHeader),
  );
  if (!delimiter) {
    throw new SetupError(
      `No header row found. It needs the column photo and at least one of ${LABEL_COLUMNS.join(', ')}.`,
    );
  }
  try {
    const rows = parseRows(bytes, { delimiter });
    const headerIndex = rows.findIndex(isHeader);
    return { header: rows[headerIndex], rows: rows.slice(headerIndex + 1) };
  } catch (error) {
    throw new SetupError(`The file is not valid CSV. ${error.message}`);
  }
}

/** Tones are group names on any scale. "iv" equals "IV", and "4.0" equals "4". */
function parseSkinTone(cell) {
  const skinTone = cell?.normalize('NFKC').toUpperCase();
  const number = Number(skinTone?.replace(',', '.'));
  return Number.isNaN(number) ? skinTone : String(number);
}

function parseLabel({ cells, line }, header, columnIndexes) {
  function getCell(name) {
    const cell = cells[columnIndexes[name]] ?? '';
    return EMPTY_CELL.test(cell) ? undefined : cell;
  }

  function parseChoice(name, choices) {
    const value = getCell(name)?.toLowerCase();
    if (value === undefined || Object.hasOwn(choices, value)) return choices[value];
    throw new SetupError(
      `Line ${line}: ${name} is "${getCell(name)}". Use one of ${Object.keys(choices).join(', ')}, or leave it empty.`,
    );
  }

  if (cells.slice(header.cells.length).some(Boolean)) {
    throw new SetupError(
      `Line ${line}: more cells than the header. Quote cells that contain the delimiter.`,
    );
  }
  if (!getCell('photo')) throw new SetupError(`Line ${line}: photo is empty. Give a file path.`);
  return {
    line,
    photo: getCell('photo').replaceAll('\\', '/'),
    bumpType: getCell('bump_type'),
    severity: parseChoice('severity', SEVERITIES),
    seeProfessional: parseChoice('see_professional', BOOLEANS),
    notSkin: parseChoice('not_skin', BOOLEANS) ?? false,
    skinTone: parseSkinTone(getCell('skin_tone')),
  };
}

/** Parses a labels file. An empty cell gives `undefined`, and that label is not scored. */
export function parseLabels(bytes) {
  const { header, rows } = parseTable(bytes);
  const columnIndexes = findColumnIndexes(header.cells);
  const labels = rows
    .filter((row) => !isHeader(row))
    .map((row) => parseLabel(row, header, columnIndexes));
  if (labels.length === 0) throw new SetupError('The file has no rows below its header.');
  return { labels, missingColumns: COLUMNS.filter((name) => columnIndexes[name] < 0) };
}
