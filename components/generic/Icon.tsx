import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {icons, type IconName} from '../../assets/icons';
import {layout, usePalette} from '../../stylesheets';

type Props = {name: IconName; size?: number; color?: string; filled?: boolean};

/** Decoration: the words beside it carry the meaning. */
export const Icon = memo(
  ({name, size = 24, color, filled}: Props): ReactElement => {
    const palette = usePalette();
    const stroke = color ?? palette.accent;
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        style={layout.rigid}
        aria-hidden>
        <Path
          d={icons[name]}
          fill={filled ? stroke : 'none'}
          stroke={stroke}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  },
);
