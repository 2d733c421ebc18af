import { ERROR_MESSAGES } from '@berthbook/domain/errors';

export const errors = {
  errors: {
    ...ERROR_MESSAGES,
    storage_full:
      'Not saved: this device is full, or the system removed a picked file. Free some space and try again.',
    scans_held: 'This scan is not on the device yet, and scans are on hold.',
    unexpected: 'That did not work. Try again.',
    camera_denied:
      'Berthbook may not use the camera. Allow it in your device’s settings, or choose from the gallery.',
  },
};
