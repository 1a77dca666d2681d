import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants';
import { useTheme } from '../../contexts';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text next to it carries the accessible name. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'secondary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
