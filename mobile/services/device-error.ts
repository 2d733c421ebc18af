export type DeviceErrorCode =
  | 'camera_denied'
  | 'file_corrupt'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'image_required'
  | 'page_limit'
  | 'scans_held'
  | 'storage_full';

/** A failure on the device that the user can act on. `code` selects the message. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, options?: ErrorOptions) {
    super(`Device operation failed with code "${code}".`, options);
    this.code = code;
  }
}
