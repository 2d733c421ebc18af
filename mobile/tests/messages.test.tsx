import { screen } from '@testing-library/react-native';
import { renderApp } from '../test-support/render-app';
import { createMemberDevice } from '../test-support/test-device';
import { fillField, pressControl, switchNetwork } from '../test-support/user-actions';

let device;

beforeEach(async () => {
  device = await createMemberDevice();
  await renderApp({ device, initialUrl: '/messages' });
});

test('opening a thread clears its unread count', async () => {
  expect(screen.getByRole('link', { name: /Sample Shipping/ })).toHaveTextContent(/1 unread/);
  await pressControl(/Sample Shipping/);
  await pressControl('Back');
  expect(screen.getByRole('link', { name: /Sample Shipping/ })).not.toHaveTextContent(/unread/);
});

test('a sent message appears and empties the box', async () => {
  await pressControl(/Sample Shipping/);
  await fillField('Message', 'Arriving on Monday');
  await pressControl('Send');
  expect(screen.getByText('Arriving on Monday')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('an offline send keeps its text and is not sent on reconnect', async () => {
  await pressControl(/Sample Shipping/);
  await switchNetwork(device, 'offline');
  await fillField('Message', 'Arriving on Monday');
  await pressControl('Send');
  await switchNetwork(device, 'online');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Arriving on Monday');
  expect(JSON.stringify(await device.api.listThreads())).not.toContain('Arriving');
});

test('editing a refused message clears its error', async () => {
  await pressControl(/Sample Shipping/);
  await fillField('Message', 'x'.repeat(4001));
  await pressControl('Send');
  expect(screen.getByText(/at most 4000/)).toBeOnTheScreen();
  await fillField('Message', 'Arriving on Monday');
  expect(screen.queryByText(/at most 4000/)).toBeNull();
});

test('a thread that was never opened is readable offline', async () => {
  await switchNetwork(device, 'offline');
  await renderApp({ device, initialUrl: '/messages' });
  await pressControl(/Sample Shipping/);
  expect(screen.getByText('Welcome to our fictional fleet.')).toBeOnTheScreen();
});

test("the default account's thread has no compose box", async () => {
  await pressControl(/Berthbook Community/);
  expect(screen.getByText(/take no replies/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
