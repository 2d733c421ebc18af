import { screen } from '@testing-library/react-native';
import { SAMPLE_JOIN_CODE } from '../../dev/stand-ins/memory-backend/sample-company';
import { renderApp } from '../test-support/render-app';
import { createMemberDevice, createSignedInDevice } from '../test-support/test-device';
import {
  chooseOption,
  confirmDialog,
  fillField,
  openArea,
  pressControl,
  switchNetwork,
} from '../test-support/user-actions';

const MEMBER_JOB = 'Chief Officer, crude trade';
const COMMUNITY_JOB = 'Bosun, feeder service';

test("acceptance check 9: a join code makes a pending membership, and activation shows the company's jobs", async () => {
  const device = await createSignedInDevice();
  await renderApp({ device, initialUrl: '/accounts' });
  await pressControl('Add account');
  await fillField('Join code', ' crew-4477 ');
  await pressControl('Find company');
  await pressControl('Send request');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  device.backend.activateMemberships();
  await openArea('Jobs');
  expect(await screen.findByText(MEMBER_JOB)).toBeOnTheScreen();
});

test('acceptance check 10: after applying, the button reads "Applied" and is disabled', async () => {
  await renderApp({ device: await createMemberDevice(), initialUrl: '/jobs' });
  await pressControl(new RegExp(MEMBER_JOB));
  await pressControl('Apply with profile');
  await pressControl('Send application');
  expect(screen.getByRole('button', { name: 'Applied' })).toBeDisabled();
});

test('leaving a company removes its jobs', async () => {
  await renderApp({ device: await createMemberDevice(), initialUrl: '/accounts' });
  await pressControl('Leave');
  await confirmDialog('Leave');
  await openArea('Jobs');
  expect(screen.getByText('No open jobs')).toBeOnTheScreen();
});

test('a join link opens the form with its code', async () => {
  await renderApp({ device: await createSignedInDevice(), initialUrl: `/join/${SAMPLE_JOIN_CODE}` });
  expect(await screen.findByLabelText('Join code')).toHaveDisplayValue(SAMPLE_JOIN_CODE);
});

test('cached jobs are filtered by catalogue entry while offline', async () => {
  const device = await createMemberDevice();
  await renderApp({ device });
  await switchNetwork(device, 'offline');
  await renderApp({ device, initialUrl: '/jobs' });
  await chooseOption('Vessel type', 'Oil Tanker');
  expect(screen.getByText(MEMBER_JOB)).toBeOnTheScreen();
  expect(screen.queryByText(COMMUNITY_JOB)).toBeNull();
});

test('a job says "You\'re offline" without a connection', async () => {
  const device = await createMemberDevice();
  await renderApp({ device, initialUrl: '/jobs' });
  await switchNetwork(device, 'offline');
  await pressControl(new RegExp(MEMBER_JOB));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test("a missing document in a job's fit is one tap from the camera, and saving it closes the gap", async () => {
  await renderApp({ device: await createMemberDevice(), initialUrl: '/jobs' });
  await pressControl(new RegExp(MEMBER_JOB));
  await pressControl('Passport is missing');
  await pressControl('Take photo');
  await pressControl('Use photo');
  await pressControl('Save');
  expect(screen.queryByText('Passport is missing')).toBeNull();
  expect(screen.getByText('Requirements met: 2')).toBeOnTheScreen();
});
