import { expect, test } from 'vitest';
import { column, edited, questionsOf, read, refusalOf, workbook, xlsx } from './files';

const plain = [
  ['Question', 'Weight'],
  ['Locked?', 2],
];

test('the checklist is found below titles, behind a cover sheet and beside a look-up list', async () => {
  const { sections, reading } = await read(
    await workbook({
      Cover: [['Description'], ['Annual review']],
      Items: [
        ['Review'],
        [null],
        ['Main Area', 'Checklist item', 'Severity', 'Weight', 'Required'],
        ['Cash', 'Locked?', 'High', 1.125, false],
      ],
      Values: [
        ['Severity', 'Category'],
        ['High', 'Cash'],
      ],
    }),
  );
  expect(reading.headerRow).toBe(3);
  expect(sections).toMatchObject([
    { title: 'Cash', questions: [{ riskGrade: 'high', weight: 1.125, mandatory: false }] },
  ]);
});

test('a second sheet of questions is never dropped silently, unless it is hidden', async () => {
  const file = await workbook({ Cash: plain, Yard: [['Question'], ['Swept?']] });
  expect((await refusalOf(file)).detail).toContain('"Cash", "Yard"');
  expect(await column('text', file, { sheet: 'yard' })).toEqual(['Swept?']);
  const hidden = edited(file, (xml) => xml.replace('name="Cash"', '$& state="hidden"'), 'xl/workbook.xml');
  expect(await column('text', hidden)).toEqual(['Swept?']);
});

test('a merged risk holds for each row, and a banner is a section and no question', async () => {
  const file = await xlsx([
    ['Question', 'Risk'],
    [{ value: 'Vault', columnSpan: 2 }, null],
    ['Locked?', { value: 'Critical', rowSpan: 2 }],
    ['Counted?', null],
    ['Tidy?', null],
  ]);
  expect((await questionsOf(file)).map(({ title, riskGrade }) => `${title} ${riskGrade}`)).toEqual([
    'Vault critical',
    'Vault critical',
    'Vault medium',
  ]);
});

test("a date or a formula's error in place of a weight is refused, not taken as 1", async () => {
  const file = await xlsx([...plain, ['Swept?', { value: new Date('2027-05-01'), format: 'dd/mm/yyyy' }]]);
  const broken = edited(file, (xml) => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#REF!</v></c>'));
  expect((await refusalOf(broken)).rows).toEqual([
    { row: 2, detail: 'Weight: "#REF!" is not a number.' },
    { row: 3, detail: 'Weight: "2027-05-01" is not a number.' },
  ]);
});

test('formatting in the farthest corner is harmless, and a value there is named', async () => {
  const withCorner = async (cell: string) =>
    edited(await xlsx(plain), (xml) => xml.replace('</sheetData>', `<row r="1048576">${cell}</row>$&`));
  expect(await column('text', await withCorner('<c r="XFD1048576"/>'))).toEqual(['Locked?']);
  expect(await refusalOf(await withCorner('<c r="XFD1048576"><v>1</v></c>'))).toMatchObject({
    code: 'too_large',
    detail: expect.stringContaining('XFD1048576'),
  });
});

test('a workbook that unzips to over 100 MB is refused', async () => {
  const file = edited(await xlsx(plain), (xml) => xml + ' '.repeat(100 * 1024 * 1024));
  expect(await refusalOf(file)).toMatchObject({
    code: 'too_large',
    detail: expect.stringContaining('100 MB'),
  });
});

test('a cut-off workbook and an old XLS file are told apart', async () => {
  expect((await refusalOf((await xlsx(plain)).subarray(0, 500))).detail).toContain('damaged');
  expect((await refusalOf(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).detail).toContain('old XLS');
});
