import { renderApp } from '@/test-support/render-app';
import { createSignedInDevice } from '@/test-support/test-device';
import {
  advanceTime,
  chooseOption,
  fillField,
  pressControl,
  switchNetwork,
} from '@/test-support/user-actions';
import { act, screen } from '@testing-library/react-native';

const PASSPORT = { category: 'travel', type: 'Passport', title: 'Passport', expiryDate: '2027-06-30' };
const BANNER_PATTERN = /^Reminders are off/;

let device;
let reminders;

async function addPassport() {
  await pressControl('Add document');
  await chooseOption('Type', 'Passport');
  await fillField('Expiry date', '30 Jun 2027');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Documents' });
}

beforeEach(async () => {
  device = await createSignedInDevice();
  ({ reminders } = await device.services.loadDeviceServices());
});

test('acceptance check 5: with notifications denied, the banner appears and the save succeeds', async () => {
  reminders.setPromptResult('denied');
  await renderApp({ device, initialUrl: '/documents' });
  expect(screen.queryByText(BANNER_PATTERN)).toBeNull();
  await addPassport();
  expect(await screen.findByText(BANNER_PATTERN)).toBeVisible();
  expect((await device.api.listDocuments()).items).toMatchObject([PASSPORT]);
});

test('the banner on Home links to the system’s settings', async () => {
  reminders.setPermission('denied');
  await device.api.createDocument(PASSPORT);
  await renderApp({ device });
  await pressControl('Turn on in settings');
  expect(reminders.openSettings).toHaveBeenCalled();
});

test('permission is requested at the first save and not at launch', async () => {
  await renderApp({ device, initialUrl: '/documents' });
  expect(reminders.requestPermission).not.toHaveBeenCalled();
  await addPassport();
  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
});

test('a document saved offline has reminders', async () => {
  await renderApp({ device, initialUrl: '/documents' });
  await switchNetwork(device, 'offline');
  await addPassport();
  expect(reminders.listScheduled()).toHaveLength(2);
});

test('a new phone schedules the reminders of the documents on the server', async () => {
  reminders.setPermission('granted');
  const { id } = await device.api.createDocument(PASSPORT);
  await renderApp({ device });
  expect(reminders.listScheduled().map(({ documentId }) => documentId)).toEqual([id, id]);
});

test('a tapped reminder opens its document from any screen', async () => {
  const { id } = await device.api.createDocument(PASSPORT);
  await renderApp({ device, initialUrl: '/assignments' });
  await act(() => reminders.tapReminder(id));
  await advanceTime(0);
  expect(await screen.findByDisplayValue('Passport')).toBeVisible();
});

test('a reminder that launches the app opens its document', async () => {
  const { id } = await device.api.createDocument(PASSPORT);
  reminders.tapReminder(id);
  await renderApp({ device });
  expect(await screen.findByDisplayValue('Passport')).toBeVisible();
});
