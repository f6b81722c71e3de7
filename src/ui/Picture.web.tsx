import type { PictureProps } from './Picture';

/** expo-image's web version forces a layout on each render, which makes long lists stutter. */
export function Picture({ url, size, whole, onError }: PictureProps) {
  return (
    <img
      src={url}
      alt=""
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ width: size, height: size, objectFit: whole ? 'contain' : 'cover' }}
    />
  );
}
