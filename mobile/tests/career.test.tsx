import { screen } from '@testing-library/react-native';
import { renderApp } from '../test-support/render-app';
import { createSignedInDevice } from '../test-support/test-device';
import { confirmDialog, fillField, pressControl, switchNetwork } from '../test-support/user-actions';

const MEDICAL = { category: 'certificate', type: 'ENG1', title: 'Medical', expiryDate: '2027-04-01' };
let device;

async function renewMedical() {
  await pressControl('Renew');
  await fillField('Issue date', '1 Mar 2027');
  await pressControl('2 years: 1 Mar 2029');
  await pressControl('Save');
}

beforeEach(async () => {
  device = await createSignedInDevice();
  device.reminders.setPermission('granted');
  await device.api.createDocument(MEDICAL);
  await device.api.createAssignment({
    vesselName: 'Sample One',
    vesselType: 'Bulker',
    rank: '3/O',
    company: 'Example Lines',
    signOn: '2026-04-10',
    plannedSignOff: '2027-04-05',
  });
});

test('an offline renewal takes the old document off Home and out of the reminders', async () => {
  await renderApp({ device });
  await switchNetwork(device, 'offline');
  await renewMedical();
  expect(screen.getByText(/^All clear/)).toBeOnTheScreen();
  expect(device.reminders.listScheduled().map(({ fireAt }) => new Date(fireAt).getFullYear())).toEqual([
    2028, 2029,
  ]);
});

test('a renewal without an expiry date asks before it is saved', async () => {
  await renderApp({ device });
  await pressControl('Renew');
  await pressControl('Save');
  expect(screen.getByText(/you get no reminders/)).toBeOnTheScreen();
  expect((await device.api.listDocuments()).items).toHaveLength(1);
});

test('deleting a renewal brings the old document back', async () => {
  await renderApp({ device });
  await renewMedical();
  await pressControl(/^Documents/);
  await pressControl(/1 Mar 2029/);
  await pressControl('Delete');
  await confirmDialog('Delete');
  expect(screen.getByRole('link', { name: /Medical/ })).toHaveTextContent(/Expiring/);
});

test('a document archived by hand raises no reminder', async () => {
  await renderApp({ device, initialUrl: '/documents' });
  await pressControl(/Medical/);
  await pressControl('Archived');
  await pressControl('Save');
  expect(device.reminders.listScheduled()).toEqual([]);
});

test('a missing checklist document is one tap from the camera', async () => {
  await renderApp({ device, initialUrl: '/documents/checklist' });
  await pressControl(/^Passport/);
  await pressControl('Take photo');
  await pressControl('Use photo');
  await pressControl('Save');
  expect(screen.getByRole('link', { name: /^Passport/ })).toHaveTextContent(/Valid/);
});

test('the current ship shows its days, the 11-month warning and what lapses', async () => {
  await renderApp({ device });
  expect(screen.getByLabelText('Sample One')).toHaveTextContent(
    /326 days.*35 days.*ends on 9 Mar 2027.*Medical/,
  );
});

test('the estimate for the next ticket follows the chosen method', async () => {
  await renderApp({ device, initialUrl: '/sea-time' });
  expect(screen.getByText('Estimate: 1 month 4 days to go')).toBeOnTheScreen();
  await pressControl('Calendar');
  expect(screen.getByText('Estimate: 1 month 10 days to go')).toBeOnTheScreen();
});
