import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { choose, currentPath, goTo, pickDate, setAirplaneMode, tap } from '../setup';

const here = worldPerTest();

async function savedAudit() {
  await tap('Save schedule');
  await waitFor(() => expect(currentPath()).toMatch(/^\/audit\//));
  return here.world.read({ id: currentPath().split('/')[2]! });
}

async function fillIn() {
  await choose('Unit', 'Harbour branch');
  await choose('Checklist', 'Branch checklist');
  await tap('Auditor A', 'checkbox');
}

test('a lead schedules several days for two auditors, who are told', async () => {
  const { world } = here;
  const { sections } = await world.addTemplate([[{}], [{}]]);
  await openAs(here, 'lead', '/schedule/new');
  await fillIn();
  await tap('Auditor B', 'checkbox');
  await choose('Lead auditor', 'Auditor B');
  await choose('Section 2', 'Auditor B');
  await choose('Section 2', 'Auditor A');
  await pickDate('Start date', world.day(3));
  await pickDate('End date', world.day(5));

  expect(await savedAudit()).toMatchObject({
    unitId: world.unit.id,
    startDate: world.day(3),
    endDate: world.day(5),
    assignments: [
      { userId: world.auditorA.id, isLead: false, sectionIds: [sections[1].id] },
      { userId: world.auditorB.id, isLead: true, sectionIds: [] },
    ],
  });
  expect((await world.auditorB.pull()).notices).toMatchObject([{ kind: 'assigned' }]);
});

test('what is missing or out of order is marked, and an auditee is not offered', async () => {
  const { world } = here;
  await world.addTemplate([[{}]]);
  await openAs(here, 'lead', '/schedule/new');
  await tap('Save schedule');
  expect(await screen.findAllByText('Choose one.')).toHaveLength(2);
  expect(screen.getByText('Choose at least one auditor.')).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: 'Auditee' })).toBeNull();

  await fillIn();
  await pickDate('End date', world.day(-1));
  expect(await screen.findByText('The end date cannot be before the start date.')).toBeVisible();
  await pickDate('Start date', world.day(2));
  expect(await savedAudit()).toMatchObject({ startDate: world.day(2), endDate: world.day(2) });
});

test("a co-auditor joins a started audit, on that audit's version of the checklist", async () => {
  const { world } = here;
  const audit = await world.started({ template: [[{}], [{}]] });
  await world.admin.put(`/templates/${audit.templateId}`, {
    name: 'Branch checklist',
    sections: [{ title: 'Rewritten', questions: [{ text: 'New question' }] }],
  });
  await openAs(here, 'lead', `/schedule/${audit.id}`);
  expect(await screen.findByText(/fixed once an audit has started/)).toBeVisible();
  await tap('Auditor B', 'checkbox');
  await choose('Section 2', 'Auditor B');

  expect((await savedAudit()).assignments).toMatchObject([
    { userId: world.auditorA.id, isLead: true, response: 'accepted' },
    { userId: world.auditorB.id, response: 'pending', sectionIds: [audit.template.sections[1].id] },
  ]);
});

test('another checklist clears the sections that were handed out', async () => {
  const { world } = here;
  const audit = await world.scheduled({ auditors: [world.auditorA, world.auditorB], sections: [[0]] });
  const other = await world.addTemplate([[{}]], { name: 'Shop checklist' });
  await openAs(here, 'lead', `/schedule/${audit.id}`);
  await choose('Checklist', 'Shop checklist');

  expect(await savedAudit()).toMatchObject({
    templateId: other.id,
    assignments: [{ sectionIds: [] }, { sectionIds: [] }],
  });
});

test('offline, the editor says that it needs a connection and keeps what was entered', async () => {
  await here.world.addTemplate([[{}]]);
  await openAs(here, 'lead', '/schedule/new');
  await fillIn();
  setAirplaneMode(true);
  expect(await screen.findByText(/Schedules can only be changed online/)).toBeVisible();
  await tap('Save schedule');
  expect(await screen.findByText(/cannot be reached/)).toBeVisible();
  expect((await here.world.lead.pull()).audits).toEqual([]);

  setAirplaneMode(false);
  expect((await savedAudit()).assignments).toMatchObject([{ userId: here.world.auditorA.id, isLead: true }]);
});

test('an auditor cannot open the editor', async () => {
  await openAs(here, 'auditor-a', '/');
  goTo('/schedule/new');
  expect(await screen.findByText('Your role does not allow this.')).toBeVisible();
});
