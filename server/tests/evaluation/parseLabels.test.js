import { expect, test } from 'vitest';
import { parseLabels } from '../../evaluation/parseLabels.js';

const HEADER = 'photo,bump_type,severity,see_professional,not_skin,skin_tone';
const ROW = 'photos/é.jpg,Boil,severe,yes,no,5';
const LABEL = {
  photo: 'photos/é.jpg',
  bumpType: 'Boil',
  severity: 'severe',
  seeProfessional: true,
  notSkin: false,
  skinTone: '5',
};

const parseText = (text) => parseLabels(Buffer.from(text));

test.each([
  ['commas', `${HEADER}\n${ROW}\n`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['semicolons and a sep= line', `sep=;\n${`${HEADER}\n${ROW}`.replaceAll(',', ';')}`],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['a title and empty rows', `Clinic photos, 2027\n,,,\n${HEADER}\n\n${ROW}\n,,,,,\n`],
  ['quotes and spaces', `${HEADER}\n"photos/é.jpg", "Boil" , Severe ,TRUE,FALSE,5.0`],
  ['a Windows path', `${HEADER}\n${ROW.replace('/', '\\')}`],
  [
    'reordered, renamed and extra columns',
    'Skin tone,Notes,Photo,bumpType,SEVERITY,See professional\n5,"a, b",photos/é.jpg,Boil,severe,1',
  ],
])('reads a file with %s', (description, text) => {
  expect(parseText(text).labels).toMatchObject([LABEL]);
});

test('reads UTF-16 with a byte order mark', () => {
  const bytes = Buffer.from(`\ufeff${HEADER}\r\n${ROW}\r\n`.replaceAll(',', '\t'), 'utf16le');

  expect(parseLabels(bytes).labels).toMatchObject([LABEL]);
});

test('keeps the column positions of empty cells between tabs', () => {
  const text = `${HEADER}\na.jpg,,,,yes,`.replaceAll(',', '\t');

  expect(parseText(text).labels).toEqual([{ line: 2, photo: 'a.jpg', notSkin: true }]);
});

test('treats N/A as an empty cell', () => {
  expect(parseText(`${HEADER}\na.jpg,N/A,n/a,-,,#N/A`).labels).toEqual([
    { line: 2, photo: 'a.jpg', notSkin: false },
  ]);
});

test('lists the columns that the file lacks', () => {
  expect(parseText('photo,bump_type,severity,not_skin\na.jpg,Boil,mild,no').missingColumns).toEqual(
    ['see_professional', 'skin_tone'],
  );
});

test.each([
  ['', 'No header row'],
  [HEADER, 'no rows'],
  [`${HEADER}\n${ROW}\na.jpg,Boil,bad`, 'Line 3: severity is "bad"'],
  [`${HEADER}\na.jpg,Boil,mild,maybe`, 'Line 2: see_professional is "maybe"'],
  [`${HEADER}\n,Boil`, 'Line 2: photo is empty'],
  [`${HEADER}\n${ROW},extra`, 'Line 2: more cells than the header'],
  [`${HEADER}\n"a.jpg,Boil`, 'not valid CSV'],
])('rejects %j with "%s"', (text, message) => {
  expect(() => parseText(text)).toThrow(message);
});
