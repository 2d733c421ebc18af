import { DeviceError } from '@/services/device-error';
import { renderApp } from '@/test-support/render-app';
import { createSignedInDevice, SEAFARER } from '@/test-support/test-device';
import {
  advanceTime,
  chooseOption,
  fillField,
  openArea,
  pickCalendarDate,
  pressControl,
  switchNetwork,
} from '@/test-support/user-actions';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { screen, within } from '@testing-library/react-native';

const PASSPORT = { category: 'travel', type: 'Passport', title: 'Passport' };
const OPEN_ASSIGNMENT = {
  vesselName: 'MV First',
  vesselType: 'Oil Tanker',
  rank: 'Chief Officer',
  company: 'Example Shipping',
  signOn: '2027-02-20',
};

async function renderSignedInApp(initialUrl) {
  const device = await createSignedInDevice();
  await renderApp({ device, initialUrl });
  return device;
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

function findAlert(name) {
  return screen.findByRole('alert', { name });
}

async function fillNewAssignment(vesselName, signOn, signOff) {
  await pressControl('Add assignment');
  await fillField('Vessel name', vesselName);
  await chooseOption('Vessel type', 'Oil Tanker');
  await chooseOption('Rank', 'Chief Officer');
  await fillField('Company', 'Example Shipping');
  await fillField('Sign-on date', signOn);
  await fillField('Sign-off date', signOff);
}

describe('sign-in', () => {
  test('acceptance check 1: a new user lands on Profile setup with only the default account', async () => {
    await renderApp();
    await pressControl('Register');
    await fillField('Full name', SEAFARER.fullName);
    await fillField('E-mail', SEAFARER.email);
    await fillField('Password', SEAFARER.password);
    await pressControl(/^I accept the terms/);
    await pressControl('Create account');
    expect(await findHeading('Profile setup')).toBeVisible();

    await openArea('Accounts');
    expect(await screen.findByLabelText('Berthbook Community')).toHaveTextContent(/Active/);
    expect(screen.getAllByText(/^(Active|Pending|Left)$/)).toHaveLength(1);
  });

  test('a rejected login is shown inline', async () => {
    await renderApp();
    await fillField('E-mail', SEAFARER.email);
    await fillField('Password', 'wrong');
    await pressControl('Sign in');
    expect(await findAlert(ERROR_MESSAGES.invalid_credentials)).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(SEAFARER.email);
  });

  test('a 401 signs the user out', async () => {
    const device = await renderSignedInApp('/profile');
    await fillField('Home port', 'Manila');
    await device.api.logOut();
    await pressControl('Save');
    expect(await findAlert(/^You have been signed out/)).toBeVisible();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(await device.services.sessionStorage.loadSession()).toBeNull();
  });
});

describe('profile', () => {
  test('acceptance check 2: leaving an edited name asks first, and a saved name persists', async () => {
    const device = await renderSignedInApp('/profile');
    await fillField('Full name', 'Ana Renamed');
    await openArea('Documents');
    expect(await findHeading('Discard your changes?')).toBeVisible();

    await pressControl('Keep editing');
    await pressControl('Save');
    await renderApp({ device, initialUrl: '/profile' });
    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ana Renamed');
  });

  test('Discard leaves without saving', async () => {
    const { api } = await renderSignedInApp('/profile');
    await fillField('Full name', 'Ana Renamed');
    await openArea('Documents');
    await pressControl('Discard');
    expect(await findHeading('No documents yet')).toBeVisible();
    expect((await api.getProfile()).fullName).toBe(SEAFARER.fullName);
  });

  test('Save on a dead network keeps what was typed for a retry', async () => {
    const device = await renderSignedInApp('/profile');
    await fillField('Home port', 'Manila');
    await switchNetwork(device, 'offline');
    await pressControl('Save');
    expect(await findAlert(ERROR_MESSAGES.offline)).toBeVisible();
    expect(screen.getByLabelText('Home port')).toHaveDisplayValue('Manila');

    await switchNetwork(device, 'online');
    await pressControl('Save');
    expect((await device.api.getProfile()).homePort).toBe('Manila');
  });

  test.each([
    { choice: 'Save my version', expectedShown: 'Manila', expectedStored: 'Manila' },
    { choice: 'Use the other version', expectedShown: 'Odesa', expectedStored: 'Odesa' },
    { choice: 'Keep editing', expectedShown: 'Manila', expectedStored: 'Odesa' },
  ])('a stale update offers "$choice"', async ({ choice, expectedShown, expectedStored }) => {
    const { api } = await renderSignedInApp('/profile');
    await fillField('Home port', 'Manila');
    await api.updateProfile({ homePort: 'Odesa' });
    await pressControl('Save');
    await pressControl(choice);
    expect(screen.getByLabelText('Home port')).toHaveDisplayValue(expectedShown);
    expect((await api.getProfile()).homePort).toBe(expectedStored);
  });

  test("the platform's calendar fills in a date field", async () => {
    await renderSignedInApp('/profile');
    await pressControl('Calendar: Date of birth');
    await pickCalendarDate(new Date('1992-02-29T00:00:00'));
    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('29 Feb 1992');
  });

  test('a denied camera permission is explained', async () => {
    const { media } = await renderSignedInApp('/profile');
    media.queuePickerResult(new DeviceError('camera_denied'));
    await pressControl('Camera');
    expect(await findAlert(/may not use the camera/)).toBeVisible();
  });
});

describe('documents', () => {
  test('acceptance check 3: an expiry in 30 days with a 60-day lead is expiring and on Home', async () => {
    await renderApp({
      device: await createSignedInDevice(),
      initialUrl: '/documents',
      localTime: '2027-03-01T12:00:00',
    });
    await pressControl('Add document');
    await chooseOption('Type', 'Passport');
    await fillField('Expiry date', '31 Mar 2027');
    await fillField('Alert lead in days', '60');
    await pressControl('Save');
    expect(await screen.findByRole('link', { name: /Passport/ })).toHaveTextContent(/Expiring/);

    await pressControl('Home');
    expect(await screen.findByLabelText('Expiring within 90 days')).toHaveTextContent(/Passport.*in 30 days/);
  });

  test('acceptance check 4: an expiry of yesterday is expired', async () => {
    const device = await createSignedInDevice();
    await device.api.createDocument(PASSPORT);
    await renderApp({ device, initialUrl: '/documents', localTime: '2027-03-01T12:00:00' });
    await pressControl(/Passport/);
    await fillField('Expiry date', '28 Feb 2027');
    await pressControl('Save');
    expect(await screen.findByRole('link', { name: /Passport/ })).toHaveTextContent(/Expired/);
  });

  test('a scan from the gallery is uploaded on Save', async () => {
    const { api, media } = await renderSignedInApp('/documents/new');
    media.queuePickerResult(['passport.jpg']);
    await pressControl('Gallery');
    await chooseOption('Type', 'Passport');
    await pressControl('Save');
    const [{ imageUrl }] = (await api.listDocuments()).items;
    expect(new TextDecoder().decode((await api.downloadFile(imageUrl)).bytes)).toBe('passport.jpg');
  });

  test('the list is readable after an offline restart', async () => {
    const device = await createSignedInDevice();
    await device.api.createDocument(PASSPORT);
    await renderApp({ device });
    await switchNetwork(device, 'offline');
    await renderApp({ device, initialUrl: '/documents' });
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · last synced/)).toBeVisible();
  });
});

describe('assignments', () => {
  test('acceptance check 7: 1–10 Jan and 5–20 Jan raise a warning and total 20 sea days', async () => {
    await renderSignedInApp('/assignments');
    await fillNewAssignment('MV First', '1 Jan 2026', '10 Jan 2026');
    await pressControl('Save');
    await fillNewAssignment('MV Second', '5 Jan 2026', '20 Jan 2026');
    expect(await findAlert(/^Overlaps with MV First/)).toBeVisible();

    await pressControl('Save');
    expect(within(await screen.findByLabelText('Total sea days')).getByText('20')).toBeOnTheScreen();
  });

  test('acceptance check 8: a second assignment without a sign-off date is blocked', async () => {
    const device = await createSignedInDevice();
    await device.api.createAssignment(OPEN_ASSIGNMENT);
    await renderApp({ device, initialUrl: '/assignments' });
    await fillNewAssignment('MV Second', '25 Feb 2027', '');
    await pressControl('Save');
    expect(await findAlert(ERROR_MESSAGES.open_assignment_exists)).toBeVisible();
    expect((await device.api.listAssignments()).items).toHaveLength(1);
  });
});

describe('at midnight', () => {
  const localTime = '2027-03-01T23:59:30';

  test('a document that expires today becomes expired', async () => {
    const device = await createSignedInDevice();
    await device.api.createDocument({ ...PASSPORT, expiryDate: '2027-03-01' });
    await renderApp({ device, localTime });
    expect(await screen.findByText('Expiring')).toBeVisible();
    await advanceTime(30_000);
    expect(screen.getByText('Expired')).toBeVisible();
  });

  test('the current assignment gains a sea day', async () => {
    const device = await createSignedInDevice();
    await device.api.createAssignment(OPEN_ASSIGNMENT);
    await renderApp({ device, localTime });
    const seaDaysCard = within(await screen.findByLabelText('Total sea days'));
    expect(seaDaysCard.getByText('10')).toBeVisible();
    await advanceTime(30_000);
    expect(seaDaysCard.getByText('11')).toBeVisible();
  });
});
