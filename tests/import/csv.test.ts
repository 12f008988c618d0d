import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { column, questionsOf, read, refusalOf } from './files';

const table = [
  ['Section', 'Question', 'Type', 'Risk', 'Weight', 'Mandatory', 'Evidence required'],
  ['Cash', 'Is the "vault" locked, and\nthe key held?', 'Yes/No', 'Critical', '2.5', 'Yes', 'No'],
  ['Café', 'Food at <LOCATION> is ≥ 140°F; how hot?', 'Number', 'low', '1', 'no', 'yes'],
];
const expected = [
  {
    title: 'Cash',
    text: table[1][1],
    type: 'yesno',
    riskGrade: 'critical',
    weight: 2.5,
    mandatory: true,
    evidenceRequired: false,
  },
  {
    title: 'Café',
    text: table[2][1],
    type: 'number',
    riskGrade: 'low',
    weight: 1,
    mandatory: false,
    evidenceRequired: true,
  },
];
const csv = (rows = table, delimiter = ',', newline = '\n') => Papa.unparse(rows, { delimiter, newline });

test.each(
  Object.entries({
    commas: csv(),
    'semicolons and decimal commas': csv(table, ';').replace('2.5', '2,5'),
    tabs: csv(table, '\t'),
    'Windows line ends and a byte-order mark': `\ufeff${csv(table, ',', '\r\n')}`,
    'UTF-16': Buffer.from(`\ufeff${csv(table, '\t')}`, 'utf16le'),
    'titles above the header': `Audit, 2027, draft\n\nArea;North\n${csv(table, ';')}`,
    'a separator line': `sep=;\n${csv(table, ';')}`,
    'empty rows': csv([table[0], [''], table[1], ['', '', ''], table[2], ['']]),
    'reordered and extra columns': csv(table.map((row, at) => [at ? 'A1' : 'Ref', ...[...row].reverse()])),
    'other letter case and hints': csv([
      ['SECTION', ' question ', 'answer_type', 'riskGrade', 'Weight (1-5)', 'Mandatory?', 'evidenceRequired'],
      ...table.slice(1),
    ]),
    'a repeated header and a total': csv([
      table[0],
      table[1],
      table[0],
      table[2],
      ['', 'Total', '', '', '3.5'],
    ]),
  }),
)('a file with %s reads the same', async (_, file) => {
  expect(await questionsOf(file)).toEqual(expected);
});

test('a lone column keeps its commas, and the defaults are reported', async () => {
  const { sections, reading } = await read('Title\n\nQuestion\nClean, dry and lit?\n');
  expect(sections).toMatchObject([{ title: 'General', questions: [{ text: 'Clean, dry and lit?' }] }]);
  expect(reading).toEqual({
    headerRow: 3,
    headings: ['Question'],
    columns: { text: 'Question' },
    defaults: {
      section: 'General',
      type: 'yesno',
      riskGrade: 'medium',
      weight: '1',
      mandatory: 'true',
      evidenceRequired: 'false',
    },
  });
});

test("a section's scattered rows are gathered, and an empty cell continues the section above", async () => {
  const found = await questionsOf('Section,Question\nCash,A?\n,B?\nYard,\n,C?\nCASH,D?');
  expect(found.map(({ title, text }) => `${title} ${text}`)).toEqual([
    'Cash A?',
    'Cash B?',
    'Cash D?',
    'Yard C?',
  ]);
});

test.each([
  [
    'type',
    ['Y/N', 'yes / no / NA', 'Rating 1–5', '1-5', 'Numeric', 'Free text'],
    ['yesno', 'yesno', 'rating', 'rating', 'number', 'text'],
  ],
  [
    'riskGrade',
    ['Minor', 'MED', 'High risk', 'Very high', ''],
    ['low', 'medium', 'high', 'critical', 'medium'],
  ],
  ['mandatory', ['TRUE', '0', 'Optional', 'y', ''], [true, false, false, true, true]],
  ['mandatory', ['x', '', '✓'], [true, false, true]],
  ['weight', ['0,5', '1,250', '1.250,5', '10%', '2.5E+00', '1 000'], [0.5, 1.25, 1250.5, 0.1, 2.5, 1000]],
])('the usual spellings of %s are understood', async (field, cells, values) => {
  expect(await column(field, `Question;${field}\n${cells.map((cell) => `Q?;${cell}`).join('\n')}`)).toEqual(
    values,
  );
});

test.each([
  ['Weight', '1.250', 'could be 1.25 or 1250'],
  ['Weight', '0', 'above 0'],
  ['Weight', '1 2', 'not a number'],
  ['Weight', '#DIV/0!', 'not a number'],
  ['Risk', '3', 'not Low, Medium, High or Critical'],
  ['Type', 'Rating 1-10', 'not Yes/No, Rating, Number or Text'],
  ['Mandatory', '-1', 'not Yes or No'],
])('%s "%s" is refused, not guessed', async (heading, cell, cause) => {
  const { rows } = await refusalOf(`Question;${heading}\nQ?;${cell}`);
  expect(rows).toEqual([{ row: 2, detail: expect.stringContaining(cause) }]);
});

test('every faulty row is listed under the number that a spreadsheet shows', async () => {
  const lines = [
    'Title',
    '',
    'Question,Risk,Weight',
    '"Two\nlines",low,1',
    'A?,huge,1',
    '',
    ',low,1',
    'B?,low,1,5',
    `${'x'.repeat(5_001)},low,1`,
    '"C?,low,1',
  ];
  expect(await refusalOf(lines.join('\n'))).toMatchObject({
    code: 'invalid_rows',
    rows: [
      { row: 5, detail: expect.stringContaining('Risk: "huge"') },
      { row: 7, detail: 'Question: Enter the question.' },
      { row: 8, detail: expect.stringContaining('more cells than the header') },
      { row: 9, detail: expect.stringContaining('5,000 characters') },
      { row: 10, detail: expect.stringContaining('quotation mark') },
    ],
  });
});

test('text in a legacy encoding is refused rather than garbled', async () => {
  const { rows } = await refusalOf(Buffer.from('Question\nIs the café clean?', 'latin1'));
  expect(rows).toEqual([{ row: 2, detail: expect.stringContaining('CSV UTF-8') }]);
});

test('unknown headings are listed, and can then be named', async () => {
  const file = 'Prüfliste\nBereich;Frage;Art;Evidence\nKasse;Bemerkung?;Text;See the log';
  expect(await refusalOf(file)).toMatchObject({
    detail: expect.stringMatching(/No question column.*Row 2.*"Bereich", "Frage", "Art"/),
    headings: ['Bereich', 'Frage', 'Art', 'Evidence'],
  });
  const named = { section: 'bereich', text: 'Frage', type: 'Art', evidenceRequired: '' };
  expect(await questionsOf(file, { named })).toMatchObject([
    { title: 'Kasse', text: 'Bemerkung?', type: 'text' },
  ]);
  expect((await refusalOf(file, { named: { ...named, weight: 'Punkte' } })).detail).toContain(
    'No column is called "Punkte"',
  );
});

test.each([
  ['Item,Description\n1,Clean?', '"Item" and "Description" could each be the question'],
  ['Question,Risk', 'no questions below the header'],
  ['', 'empty'],
])('the refusal of %j names its cause', async (file, cause) => {
  expect((await refusalOf(file)).detail).toContain(cause);
});

test('10,000 questions are taken and one more is refused', async () => {
  expect(await questionsOf(`Question${'\nQ?'.repeat(10_000)}`)).toHaveLength(10_000);
  expect(await refusalOf(`Question${'\nQ?'.repeat(10_001)}`)).toMatchObject({ code: 'too_large' });
});
