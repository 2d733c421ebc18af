import { renderApp } from '@/test-support/render-app';
import { createSignedInDevice } from '@/test-support/test-device';
import { pressControl } from '@/test-support/user-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';

async function openCamera({ hasPermission = true } = {}) {
  useCameraPermission.mockReturnValue({ hasPermission, canRequestPermission: false });
  const device = await createSignedInDevice();
  await renderApp({ device, initialUrl: '/documents/new' });
  await pressControl('Camera');
  return device;
}

const getCameraProps = () => Camera.mock.lastCall[0];

test('two photographed pages open in the viewer', async () => {
  await openCamera();
  for (const name of ['Take photo', 'Add another page', 'Take photo', 'Use photo', 'Page 1', 'Next page'])
    await pressControl(name);
  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

test('the torch control switches the torch on', async () => {
  await openCamera();
  await pressControl('Torch');
  expect(getCameraProps().torchMode).toBe('on');
});

test('an accessibility action moves a crop corner', async () => {
  const { media } = await openCamera();
  jest.spyOn(media, 'prepareFile');
  await pressControl('Take photo');
  await fireEvent(await screen.findByLabelText('Photo of the page'), 'load', {
    nativeEvent: { source: { width: 300, height: 400 } },
  });
  await act(() =>
    screen
      .getByLabelText('Top left crop corner')
      .props.onAccessibilityAction({ nativeEvent: { actionName: 'right' } }),
  );
  await pressControl('Use photo');
  expect(media.prepareFile.mock.lastCall[1].edit.crop).toEqual({ left: 0.025, top: 0, right: 1, bottom: 1 });
});

test("a denied permission links to the system's settings", async () => {
  await openCamera({ hasPermission: false });
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a session that fails offers the gallery', async () => {
  await openCamera();
  await act(() => getCameraProps().onStopped());
  await act(() => getCameraProps().onError(new Error('Camera is in use')));
  expect(screen.getByText('No camera available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});
