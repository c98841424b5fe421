import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the surrounding control or text carries the accessible name. */
export default function Icon({ name, size = 22, color = 'text' }: Props) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
