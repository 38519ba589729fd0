import qrcode from 'qrcode-generator';
import {useMemo, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {gutter, layout, usePalette} from '../../stylesheets';

/** The white margin that the standard asks for, in modules. */
const quietZone = 4;

/** Black on white in dark mode too, since some cameras read nothing else. */
export const QrCode = ({
  text,
  label,
}: {
  text: string;
  label: string;
}): ReactElement => {
  const {scrim, onScrim} = usePalette();
  const size = Math.min(360, useWindowDimensions().width - 2 * gutter);
  const {modules, path} = useMemo(() => {
    const code = qrcode(0, 'M');
    code.addData(text);
    code.make();
    const places = Array.from(
      {length: code.getModuleCount()},
      (_, place) => place,
    );
    const squares = places.flatMap(y =>
      places
        .filter(x => code.isDark(y, x))
        .map(x => `M${x + quietZone} ${y + quietZone}h1v1h-1z`),
    );
    return {modules: places.length + 2 * quietZone, path: squares.join('')};
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={layout.centred}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill={onScrim} />
        <Path d={path} fill={scrim} />
      </Svg>
    </View>
  );
};
