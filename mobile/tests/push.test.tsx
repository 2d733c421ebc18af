import { createAppRuntime } from '@/lib/app-runtime';
import { renderApp } from '@/test-support/render-app';
import { createMemberDevice, createSignedInDevice } from '@/test-support/test-device';
import { advanceTime, fillField, pressControl, switchNetwork } from '@/test-support/user-actions';
import { createOfflineError } from '@berthbook/client/api-error';
import { act, screen } from '@testing-library/react-native';
import { SAMPLE_JOIN_CODE } from '../../dev/stand-ins/memory-backend/sample-company';

const FIRST_DEVICE = { pushToken: 'token-1', platform: 'ios', language: 'en' };

let device;
let push;
let registerDevice;
let listThreads;

async function setUpDevice(createDevice) {
  device = await createDevice();
  ({ push } = device.deviceServices);
  registerDevice = jest.fn(async () => undefined);
  listThreads = jest.fn(device.api.listThreads);
  const { createApi } = device.services.backend;
  device.services.backend.createApi = (connection) => ({
    ...createApi(connection),
    registerDevice,
    listThreads,
  });
}

describe('a user without a company', () => {
  beforeEach(() => setUpDevice(createSignedInDevice));

  test('is not prompted', async () => {
    await renderApp({ device });
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test('is registered when notifications are already permitted', async () => {
    push.setPermission('granted');
    await renderApp({ device });
    expect(registerDevice.mock.calls).toEqual([[FIRST_DEVICE]]);
  });

  test('is prompted and registered on joining one', async () => {
    await renderApp({ device, initialUrl: '/accounts' });
    await pressControl('Add account');
    await fillField('Join code', SAMPLE_JOIN_CODE);
    await pressControl('Find company');
    await pressControl('Send request');
    await advanceTime(0);
    expect(push.requestPermission).toHaveBeenCalledTimes(1);
    expect(registerDevice.mock.calls).toEqual([[FIRST_DEVICE]]);
  });
});

describe('a member', () => {
  let companyThread;

  beforeEach(async () => {
    await setUpDevice(createMemberDevice);
    companyThread = (await device.api.listThreads()).items.find(({ isDefault }) => !isDefault);
  });

  test('is prompted and registered on a new phone', async () => {
    await renderApp({ device });
    expect(push.registerChannel).toHaveBeenCalledWith('Messages');
    expect(registerDevice.mock.calls).toEqual([[FIRST_DEVICE]]);
  });

  test('is not registered while the permission is denied', async () => {
    push.setPermission('denied');
    await renderApp({ device });
    expect(registerDevice).not.toHaveBeenCalled();
  });

  test('is registered again after a failed request', async () => {
    registerDevice.mockRejectedValueOnce(createOfflineError());
    await renderApp({ device });
    await advanceTime(60_000);
    expect(registerDevice.mock.calls).toEqual([[FIRST_DEVICE], [FIRST_DEVICE]]);
  });

  test('does not post an unchanged token after a reconnect', async () => {
    await renderApp({ device });
    await switchNetwork(device, 'offline');
    await switchNetwork(device, 'online');
    expect(registerDevice).toHaveBeenCalledTimes(1);
  });

  test('posts a changed token', async () => {
    await renderApp({ device });
    push.changeToken('token-2');
    await advanceTime(0);
    expect(registerDevice).toHaveBeenLastCalledWith({
      pushToken: 'token-2',
      platform: 'ios',
      language: 'en',
    });
  });

  test('reads messages in a build without push credentials', async () => {
    push.register.mockRejectedValue(new Error('Unable to get Firebase Messaging instance.'));
    await renderApp({ device, initialUrl: `/messages/${companyThread.id}` });
    expect(await screen.findByRole('heading', { name: companyThread.accountName })).toBeVisible();
  });

  test('refetches the threads when a push arrives', async () => {
    await renderApp({ device });
    listThreads.mockClear();
    await act(async () => push.receivePush(companyThread.id));
    expect(listThreads).toHaveBeenCalledTimes(1);
  });

  test('opens the thread of a tapped push', async () => {
    await renderApp({ device });
    await act(async () => push.tapPush(companyThread.id));
    expect(await screen.findByRole('heading', { name: companyThread.accountName })).toBeVisible();
  });

  test('opens the thread of the push that launched the app', async () => {
    push.tapPush(companyThread.id);
    await renderApp({ device });
    expect(await screen.findByRole('heading', { name: companyThread.accountName })).toBeVisible();
  });

  test('invalidates the token on sign-out', async () => {
    const { sessionManager } = await createAppRuntime(device.services);
    await sessionManager.endSession('requested');
    expect(push.unregister).toHaveBeenCalledTimes(1);
  });
});
