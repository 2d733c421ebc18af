import { createOfflineError, ApiError } from '@berthbook/client/api-error';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../test-support/render-app';
import { createSignedInDevice, SEAFARER } from '../test-support/test-device';
import {
  advanceTime,
  chooseOption,
  confirmDialog,
  fillField,
  openArea,
  pressControl,
  switchNetwork,
} from '../test-support/user-actions';

const UNSYNCED_PATTERN = /^(Local|Uploading|Failed)/;
let device;

/** Replaces one API method for the app. `handler` receives the real method and its arguments. */
function interceptCall(name, handler) {
  const { createApi } = device.services.backend;
  device.services.backend.createApi = (connection) => {
    const api = createApi(connection);
    return { ...api, [name]: (...parameters) => handler(api[name], ...parameters) };
  };
}

function launchApp() {
  return renderApp({ device, initialUrl: '/documents' });
}

async function addPages(...fileNames) {
  device.media.queuePickerResult(fileNames);
  await pressControl('Gallery');
}

async function saveDocument(type, ...fileNames) {
  await pressControl('Add document');
  await addPages(...fileNames);
  await chooseOption('Type', type);
  await pressControl('Save');
}

async function signIn(email) {
  await fillField('E-mail', email);
  await fillField('Password', SEAFARER.password);
  await pressControl('Sign in');
}

/** The content of each page on the server, by document title. */
async function readServerPages() {
  const readPage = async ({ url }) => new TextDecoder().decode((await device.api.downloadFile(url)).bytes);
  const { items } = await device.api.listDocuments();
  const entries = items.map(async ({ title, pages }) => [title, await Promise.all(pages.map(readPage))]);
  return (await Promise.all(entries)).sort();
}

beforeEach(async () => {
  device = await createSignedInDevice();
});

test('acceptance check 6: a certificate photographed offline is local, then synced', async () => {
  await launchApp();
  await switchNetwork(device, 'offline');
  await pressControl('Add document');
  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Use photo');
  await chooseOption('Type', 'Basic Training');
  await pressControl('Save');
  expect(screen.getByText('Local')).toBeOnTheScreen();

  await switchNetwork(device, 'online');
  await pressControl(/Basic Training/);
  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect((await device.api.listDocuments()).items).toMatchObject([
    { imageUrl: expect.stringContaining('/api/files/') },
  ]);
});

test('an edit after the lost response of a create gives one edited document', async () => {
  let losesResponses = true;
  interceptCall('createDocument', async (createDocument, request) => {
    const document = await createDocument(request);
    if (losesResponses) throw createOfflineError();
    return document;
  });
  await launchApp();
  await saveDocument('Passport', 'front.jpg');
  await pressControl(/Passport/);
  await fillField('Title', 'Second passport');
  await pressControl('Save');
  losesResponses = false;
  await advanceTime(120_000);
  expect(await readServerPages()).toEqual([['Second passport', ['front.jpg']]]);
});

test('a page added offline to a synced document arrives', async () => {
  await launchApp();
  await saveDocument('Passport', 'front.jpg');
  await switchNetwork(device, 'offline');
  await pressControl(/Passport/);
  await addPages('back.jpg');
  await pressControl('Save');
  await switchNetwork(device, 'online');
  expect(await readServerPages()).toEqual([['Passport', ['front.jpg', 'back.jpg']]]);
});

test('pages are reordered and removed', async () => {
  await launchApp();
  await saveDocument('Passport', 'one.jpg', 'two.jpg', 'three.jpg');
  await pressControl(/Passport/);
  await pressControl('Move page 3 earlier');
  await pressControl('Remove page 1');
  await pressControl('Save');
  expect(await readServerPages()).toEqual([['Passport', ['three.jpg', 'two.jpg']]]);
});

test('two documents saved offline before a restart and one saved after it make three', async () => {
  await launchApp();
  await switchNetwork(device, 'offline');
  await saveDocument('ECDIS', 'a.jpg');
  await saveDocument('Passport', 'b.jpg');
  await launchApp();
  await switchNetwork(device, 'online');
  await saveDocument('Visa', 'c.jpg');
  expect(await readServerPages()).toEqual([
    ['ECDIS', ['a.jpg']],
    ['Passport', ['b.jpg']],
    ['Visa', ['c.jpg']],
  ]);
});

test('a document deleted while uploading is gone on both sides', async () => {
  let finishUpload;
  interceptCall('uploadPage', async (uploadPage, upload) => {
    await new Promise((resolve) => (finishUpload = resolve));
    return uploadPage(upload);
  });
  await launchApp();
  await saveDocument('Passport', 'front.jpg');
  await pressControl(/Passport/);
  await pressControl('Delete');
  await confirmDialog('Delete');
  finishUpload();
  await advanceTime(0);
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(await readServerPages()).toEqual([]);
});

test("a scan uploads after the app's directory has moved and its cache was emptied", async () => {
  await launchApp();
  await switchNetwork(device, 'offline');
  await saveDocument('Passport', 'front.jpg');
  device.deviceServices.storage.moveAppDirectory();
  await launchApp();
  await switchNetwork(device, 'online');
  expect(await readServerPages()).toEqual([['Passport', ['front.jpg']]]);
});

test('a refused retake names the cause and keeps the old page on the server', async () => {
  await launchApp();
  await saveDocument('Passport', 'old.jpg');
  interceptCall('uploadPage', () =>
    Promise.reject(new ApiError(422, { code: 'file_corrupt', message: ERROR_MESSAGES.file_corrupt })),
  );
  await launchApp();
  await pressControl(/Passport/);
  await addPages('new.jpg');
  await pressControl('Remove page 1');
  await pressControl('Save');
  expect(screen.getByText(ERROR_MESSAGES.file_corrupt)).toBeOnTheScreen();
  expect(await readServerPages()).toEqual([['Passport', ['old.jpg']]]);
});

test('holding scans syncs the record and sends the scan on release', async () => {
  await renderApp({ device, initialUrl: '/settings' });
  await pressControl('Hold scans');
  await openArea('Documents');
  await saveDocument('Passport', 'front.jpg');
  expect(screen.getByText('0.1 MB waiting')).toBeOnTheScreen();
  expect(await readServerPages()).toEqual([['Passport', []]]);
  await pressControl('Hold scans');
  expect(await readServerPages()).toEqual([['Passport', ['front.jpg']]]);
});

test('a full device says so and does not say "Saved"', async () => {
  const { user } = await device.services.sessionStorage.loadSession();
  const { files } = device.deviceServices.storage.openArea(`outbox-v1-${user.id}`);
  files.copyFile = () => Promise.reject(new Error('ENOSPC'));
  await launchApp();
  await saveDocument('Passport', 'front.jpg');
  expect(screen.getByText(/this device is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
});

test("after a 401, the user's next sign-in sends the unsent scan", async () => {
  await launchApp();
  await switchNetwork(device, 'offline');
  await saveDocument('Passport', 'front.jpg');
  await device.api.logOut();
  await switchNetwork(device, 'online');
  await signIn(SEAFARER.email);
  device.api = device.backend.createApi(await device.services.sessionStorage.loadSession());
  expect(await readServerPages()).toEqual([['Passport', ['front.jpg']]]);
});

test('signing out warns about an unsent scan and then deletes it', async () => {
  await launchApp();
  await switchNetwork(device, 'offline');
  await saveDocument('Passport', 'front.jpg');
  await openArea('Settings');
  await pressControl('Sign out');
  expect(screen.getByText(/^1 document has scans or changes that are not sent yet/)).toBeOnTheScreen();
  await confirmDialog('Sign out');
  expect([...device.fileSystem.keys()]).toEqual([]);
});

test('a year-old cache is shown on an offline cold start', async () => {
  await launchApp();
  await saveDocument('Passport', 'front.jpg');
  await switchNetwork(device, 'offline');
  await renderApp({ device, initialUrl: '/documents', localTime: '2028-03-01T12:00:00' });
  expect(screen.getByText('Passport')).toBeOnTheScreen();
  expect(screen.queryByText(UNSYNCED_PATTERN)).toBeNull();
});
