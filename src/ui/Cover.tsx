import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { isRemoteArtwork } from '../core/library/coverStore';
import { useCoverUrl } from './coverUrls';
import { fonts } from './fonts';
import { Picture } from './Picture';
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
  const url = useCoverUrl(artwork);
  const [brokenUrl, setBrokenUrl] = useState<string>();
  // A streaming service's art must be shown whole, corners included.
  const whole = artwork !== null && isRemoteArtwork(artwork);
  const corner = round ? radius.round : size > 96 ? radius.md : radius.sm;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors.tonal },
        !whole && { borderRadius: corner },
      ]}
    >
      {url === undefined ? null : url === null || url === brokenUrl ? (
        <Tile name={name} size={size} icon={icon} />
      ) : (
        // Without the key, the last picture would stay until this one has loaded.
        <Picture key={url} url={url} size={size} whole={whole} onError={() => setBrokenUrl(url)} />
      )}
    </View>
  );
}

function Tile({ name, size, icon: Shape }: { name: string; size: number; icon?: LucideIcon }) {
  const { ground, ink } = tileFor(name);
  return (
    <View style={[styles.tile, { backgroundColor: ground }]}>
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
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
