import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the screen reader skips it, so adjacent text or a label must carry its meaning. */
export function Icon({ name, size = 22, color = 'accentText' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
