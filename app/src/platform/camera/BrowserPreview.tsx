import { useEffect, useRef } from 'react';
import type { PreviewProps } from './types';

// A 4:3 picture uses the whole sensor, and so has the lens's full field of view.
const BACK_CAMERA = { video: { facingMode: 'environment', width: 1440, height: 1080 } };
const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Rejects, rather than throws, on a page that is not secure and so has no `mediaDevices`. */
const openCamera = async () => navigator.mediaDevices.getUserMedia(BACK_CAMERA);

const isRefusal = (error: unknown) => error instanceof DOMException && error.name === 'NotAllowedError';

export default function BrowserPreview({ onReport }: PreviewProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = openCamera().then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        return stream.getTracks();
      },
      (error: unknown) => {
        onReport(isRefusal(error) ? 'refused' : 'unavailable');
        return [];
      },
    );
    return () => void opening.then((tracks) => tracks.forEach((track) => track.stop()));
  }, [onReport]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onResize={({ currentTarget }) => onReport({ width: currentTarget.videoWidth, height: currentTarget.videoHeight })}
      style={COVER}
    />
  );
}
