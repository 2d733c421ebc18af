import { screen } from '@testing-library/react-native';
import { renderApp } from '../test-support/render-app';
import { createSignedInDevice, SEAFARER } from '../test-support/test-device';
import { fillField, pressControl, switchNetwork } from '../test-support/user-actions';

test("the app starts in the device's language", async () => {
  const device = await createSignedInDevice();
  device.services.getDeviceLanguage = () => 'uk';
  await renderApp({ device, initialUrl: '/settings' });
  expect(screen.getByText('Параметри')).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  const device = await createSignedInDevice();
  await renderApp({ device, initialUrl: '/settings' });
  await pressControl('Indonesia');
  await renderApp({ device, initialUrl: '/settings' });
  expect(screen.getByText('Pengaturan')).toBeOnTheScreen();
});

test('turning notifications off cancels the reminders', async () => {
  const device = await createSignedInDevice();
  await device.api.createDocument({
    category: 'travel',
    type: 'Passport',
    title: 'Passport',
    expiryDate: '2030-01-01',
  });
  await device.reminders.requestPermission();
  await renderApp({ device, initialUrl: '/settings' });
  expect(device.reminders.listScheduled()).toHaveLength(2);
  await pressControl('Notify me');
  expect(device.reminders.listScheduled()).toEqual([]);
});

test('a deletion request signs out and confirms', async () => {
  await renderApp({ device: await createSignedInDevice(), initialUrl: '/settings/deletion' });
  await fillField('Password', SEAFARER.password);
  await pressControl('Delete my data');
  expect(screen.getByText(/deletion request is confirmed/)).toBeOnTheScreen();
});

test('Resources is readable offline', async () => {
  const device = await createSignedInDevice();
  await switchNetwork(device, 'offline');
  await renderApp({ device, initialUrl: '/resources' });
  expect(screen.getByText('No fees for a job')).toBeOnTheScreen();
});
