import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useCoverUrl } from './coverUrls';
import { fonts } from './fonts';
import { useColors } from './theme';
import { initialsOf, tileFor } from './tile';
import { radius, size as sizes } from './tokens';

interface Props {
  artwork: string | null;
  /** Gives the tile its colour and initials when there is no picture. */
  name: string;
  size?: number;
  round?: boolean;
  /** Shown on the tile in place of initials. */
  icon?: LucideIcon;
}

export function Cover({ artwork, name, size = sizes.rowCover, round, icon }: Props) {
  const colors = useColors();
  // A streaming service's art must be shown whole, corners included.
  const whole = artwork !== null && /^https?:/.test(artwork);
  const corner = round ? radius.round : size > 96 ? radius.md : radius.sm;
  const tile = <Tile name={name} size={size} icon={icon} />;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors.tonal },
        !whole && { borderRadius: corner },
      ]}
    >
      {artwork === null ? tile : <Picture artwork={artwork} whole={whole} fallback={tile} />}
    </View>
  );
}

function Picture(props: { artwork: string; whole: boolean; fallback: ReactNode }) {
  const url = useCoverUrl(props.artwork);
  const [brokenUrl, setBrokenUrl] = useState<string>();
  if (url === undefined) return null;
  if (url === null || url === brokenUrl) return props.fallback;
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      accessibilityLabel=""
      contentFit={props.whole ? 'contain' : 'cover'}
      onError={() => setBrokenUrl(url)}
      style={styles.fill}
    />
  );
}

function Tile({ name, size, icon: Shape }: { name: string; size: number; icon?: LucideIcon }) {
  const { ground, ink } = tileFor(name);
  return (
    <View style={[styles.fill, styles.tile, { backgroundColor: ground }]}>
      {Shape ? (
        <Shape size={size * 0.44} color={ink} strokeWidth={1.75} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[fonts.medium, { color: ink, fontSize: Math.round(size * 0.36) }]}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { width: '100%', height: '100%' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
