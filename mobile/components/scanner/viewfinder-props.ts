export type CameraFailure = 'denied' | 'unavailable';

export interface RunningCamera {
  hasTorch: boolean;
  /** Resolves to the URI of a temporary JPEG at the camera's full resolution. */
  capturePhoto: () => Promise<string>;
}

/** Both callbacks are effect dependencies, so they must keep their identity between renders. */
export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Receives null when the camera stops. */
  onCameraChange: (camera: RunningCamera | null) => void;
  onFailure: (failure: CameraFailure) => void;
}
