import { Image } from 'expo-image';

export interface PictureProps {
  url: string;
  size: number;
  /** Fits inside the square rather than filling it. */
  whole: boolean;
  onError: () => void;
}

/** expo-image decodes a cover at the size that it is shown at. */
export function Picture({ url, size, whole, onError }: PictureProps) {
  return (
    <Image
      source={{ uri: url }}
      contentFit={whole ? 'contain' : 'cover'}
      onError={onError}
      style={{ width: size, height: size }}
    />
  );
}
