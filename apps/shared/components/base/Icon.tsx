import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../constants';
import { useTheme } from '../../contexts';
import { useTextLayout } from '../../hooks';

export type { IconDefinition };

/** Font Awesome's paths can extend this far above and below their box. */
const OVERFLOW = 32;

/** A smaller icon grows with enlarged text, up to this size. */
const MAX_SCALED_SIZE = 22;

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text next to it carries the accessible name. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'secondary' }: IconProps) {
  const { colors } = useTheme();
  const { fontScale } = useTextLayout();
  const scaledSize = Math.max(size, Math.min(size * fontScale, MAX_SCALED_SIZE));
  // The path is drawn directly, because Font Awesome's renderer adds 20 kB to the web app's download.
  const [width, height, , , path] = icon.icon;
  return (
    <View aria-hidden>
      <Svg
        width={scaledSize}
        height={scaledSize}
        viewBox={`0 ${-OVERFLOW} ${width} ${height + 2 * OVERFLOW}`}
      >
        <Path d={String(path)} fill={colors[color]} />
      </Svg>
    </View>
  );
});
