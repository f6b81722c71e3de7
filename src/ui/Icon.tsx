import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from './Text';
import { useColors } from './theme';
import { size as sizes } from './tokens';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Decoration only: whatever holds an icon gives the name. */
export function Icon({ icon: Shape, size = sizes.icon, tone = 'text', filled }: Props) {
  const color = useColors()[tone];
  return <Shape size={size} color={color} fill={filled ? color : 'none'} />;
}
