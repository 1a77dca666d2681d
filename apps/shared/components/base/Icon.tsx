import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../constants';
import { useTheme } from '../../contexts';

export type { IconDefinition };

/** Font Awesome's paths can extend this far above and below their box. */
const OVERFLOW = 32;

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text next to it carries the accessible name. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'secondary' }: IconProps) {
  const { colors } = useTheme();
  // The path is drawn directly, because Font Awesome's renderer adds 20 kB to the web app's download.
  const [width, height, , , path] = icon.icon;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 ${-OVERFLOW} ${width} ${height + 2 * OVERFLOW}`}>
        <Path d={String(path)} fill={colors[color]} />
      </Svg>
    </View>
  );
});
