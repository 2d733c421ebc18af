import { ERROR_MESSAGES } from '@berthbook/domain/errors';

export const errors = {
  errors: {
    ...ERROR_MESSAGES,
    unexpected: 'That did not work. Try again.',
    camera_denied:
      'Berthbook may not use the camera. Allow it in your device’s settings, or choose from the gallery.',
  },
};
