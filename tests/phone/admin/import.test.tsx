import { writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { newCachePath, uriOf } from '../fakes/state';
import { choose, tap } from '../setup';
import { openAs, worldPerTest } from '../world';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const here = worldPerTest();
const checklists = () => here.world.admin.get('/templates');

async function pick(button: string, lines: string[], size?: number) {
  const path = newCachePath('DocumentPicker', '.csv');
  writeFileSync(path, lines.join('\r\n'));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'Shop floor.csv', uri: uriOf(path), size, lastModified: 0 }],
  });
  await tap(button);
}

beforeEach(() => openAs(here, 'admin', '/admin/checklists/import'));

test('the preview shows the columns and defaults, and saves nothing until it is confirmed', async () => {
  await pick('Choose file', [
    'Shop audit;;',
    'SECTION;question;Weight',
    'Tills;Is the float counted?;1,5',
    'Stock;Is it labelled?;',
  ]);
  expect(await screen.findByText(/^2 questions in 2 sections, below the headings in row 2/)).toBeVisible();
  expect(screen.getByText('Every question gets: Medium')).toBeVisible();
  expect(screen.getByText('Empty cells get: 1')).toBeVisible();
  expect(await checklists()).toEqual([]);

  await tap('Import checklist');
  expect(await screen.findByText('Version 1')).toBeVisible();
  expect(await checklists()).toMatchObject([{ name: 'Shop floor', questionCount: 2 }]);
});

test('columns with unusual headings are chosen by hand', async () => {
  await pick('Choose file', ['Bereich,Prüfpunkt,Stufe', 'Kasse,Ist der Bestand gezählt?,high']);
  expect(await screen.findByText(/No question column was found/)).toBeVisible();

  await choose('Question column', 'Prüfpunkt');
  await screen.findByText('1. Ist der Bestand gezählt?');
  await choose('Risk column', 'Stufe');
  await screen.findByText(/Risk: 1 high/);
  await tap('Import checklist');

  await screen.findByText('Version 1');
  const [{ id }] = await checklists();
  const { sections } = await here.world.admin.get(`/templates/${id}`);
  expect(sections[0].questions).toMatchObject([{ text: 'Ist der Bestand gezählt?', riskGrade: 'high' }]);
});

test('faulty rows are listed by number, and block the import until the file is corrected', async () => {
  await pick('Choose file', ['Question,Risk', 'Is the exit clear?,high', 'Is it lit?,purple']);
  expect(await screen.findByText(/Row 3:.*purple/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import checklist' })).toBeDisabled();

  await pick('Choose another file', ['Question,Risk', 'Is the exit clear?,high', 'Is it lit?,low']);
  expect(await screen.findByText(/Risk: 1 low, 1 high/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import checklist' })).toBeEnabled();
});

test('a file over the limit is refused before it is read', async () => {
  await pick('Choose file', ['Question'], 11 * 1024 * 1024);
  expect(await screen.findByText('Choose a file of at most 10 MB.')).toBeVisible();
});
