import { useIsForeground } from '@/hooks/useIsForeground';
import { useEffect, useRef, useState, type MouseEvent, type ReactElement } from 'react';
import type { ViewfinderProps } from './viewfinder-props';

/** The browser picks the supported mode nearest to these ideal values. */
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 4096, height: 3072 };
/** High, because the frame is encoded again after the review. */
const FRAME_JPEG_QUALITY = 0.98;

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: FRAME_JPEG_QUALITY }));
}

/** Plays the camera in `video` until `signal` aborts. */
async function startCamera(video: HTMLVideoElement, signal: AbortSignal): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('getUserMedia returned no video track.');
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  video.srcObject = stream;
  await video.play();
  signal.throwIfAborted();
  return track;
}

/** A camera without focus control ignores the constraint. */
function focusAtPointer({ currentTarget: video, nativeEvent }: MouseEvent<HTMLVideoElement>): void {
  if (!(video.srcObject instanceof MediaStream)) return;
  // The frame covers the element, so it is cropped equally on opposite sides.
  const scale = Math.max(video.clientWidth / video.videoWidth, video.clientHeight / video.videoHeight);
  const x = 0.5 + (nativeEvent.offsetX - video.clientWidth / 2) / (video.videoWidth * scale);
  const y = 0.5 + (nativeEvent.offsetY - video.clientHeight / 2) / (video.videoHeight * scale);
  const focusConstraint: object = { focusMode: 'single-shot', pointsOfInterest: [{ x, y }] };
  video.srcObject
    .getVideoTracks()[0]
    ?.applyConstraints({ advanced: [focusConstraint] })
    .catch(() => undefined);
}

export function Viewfinder({ isTorchOn, onCameraChange, onFailure }: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack | null>(null);
  const isForeground = useIsForeground();

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isForeground) return undefined;
    const controller = new AbortController();
    startCamera(video, controller.signal).then(
      (track) => {
        const hasTorch = 'torch' in track.getSettings();
        track.addEventListener('ended', () => onFailure('unavailable'));
        setTorchTrack(hasTorch ? track : null);
        onCameraChange({ hasTorch, capturePhoto: () => captureFrame(video) });
      },
      (error: unknown) => {
        if (controller.signal.aborted) return;
        onFailure(
          error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
        );
      },
    );
    return () => {
      controller.abort();
      onCameraChange(null);
    };
  }, [isForeground, onCameraChange, onFailure]);

  useEffect(() => {
    const torchConstraint: MediaTrackConstraintSet & { torch: boolean } = { torch: isTorchOn };
    // A torch that fails to switch leaves the camera usable.
    torchTrack?.applyConstraints({ advanced: [torchConstraint] }).catch(() => undefined);
  }, [torchTrack, isTorchOn]);

  return (
    <video
      ref={videoRef}
      onClick={focusAtPointer}
      aria-hidden
      muted
      playsInline
      className="absolute h-full w-full object-cover"
    />
  );
}
