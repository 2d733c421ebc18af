import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// On Android the library requires its native modules at import time.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

let mockPhotoCount = 0;

beforeEach(() => {
  mockPhotoCount = 0;
});

// A permitted back camera with a torch, which starts as soon as it is mounted.
jest.mock('react-native-vision-camera', () => {
  const { useEffect, useEffectEvent } = require('react');
  const { CAMERA_DIRECTORY } = require('./scripted-media-service');
  const photoOutput = {
    capturePhotoToFile: async () => ({ filePath: `${CAMERA_DIRECTORY}photo-${++mockPhotoCount}.jpg` }),
  };
  return {
    Camera: jest.fn(function Camera({ onStarted }) {
      const startSession = useEffectEvent(onStarted);
      useEffect(() => startSession(), []);
      return null;
    }),
    CommonResolutions: {},
    useCameraDevice: () => ({ hasTorch: true }),
    useCameraPermission: jest.fn(() => ({ hasPermission: true, canRequestPermission: false })),
    usePhotoOutput: () => photoOutput,
  };
});

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(), createBlankImageAsync: jest.fn() },
}));

jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn(() => null) }));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
