import moment from 'moment';
import {Fragment, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Line, Rect, Text} from 'react-native-svg';
import {chartFont, layout, usePalette} from '../../stylesheets';
import {useFormat} from '../format';
import {IconButton, LiveText} from '../generic';

const column = 30;
const width = 12 * column;
const height = 170;
const floor = 148;
const tallest = 126;

/** One year at a time, beginning with the latest that has dives. */
export const MonthChart = ({
  perMonth,
}: {
  perMonth: Record<string, number>;
}): ReactElement => {
  const {t, language} = useFormat();
  const palette = usePalette();
  const dived = [...new Set(Object.keys(perMonth).map(key => key.slice(0, 4)))];
  const years =
    dived.length > 0 ? dived.sort().reverse() : [moment().format('YYYY')];
  const [back, setBack] = useState(0);
  const year = years[Math.min(back, years.length - 1)];
  const months = Array.from({length: 12}, (_, month) => {
    const first = moment.utc({year: Number(year), month}).locale(language);
    return {first, count: perMonth[first.format('YYYY-MM')] ?? 0};
  });
  const most = Math.max(4, ...months.map(({count}) => count));
  const spoken = months
    .map(({first, count}) =>
      t('progress.month', {month: first.format('MMMM'), count}),
    )
    .join(', ');
  const textProps = {fontFamily: chartFont, textAnchor: 'middle'} as const;
  return (
    <View>
      <View style={layout.row}>
        <IconButton
          repeatable
          icon="back"
          label={t('progress.earlierYear')}
          disabled={back >= years.length - 1}
          onPress={() => setBack(back + 1)}
        />
        <LiveText kind="strong" centred style={layout.fill}>
          {String(year)}
        </LiveText>
        <IconButton
          repeatable
          icon="next"
          label={t('progress.laterYear')}
          disabled={back === 0}
          onPress={() => setBack(back - 1)}
        />
      </View>
      <View accessible role="img" aria-label={spoken}>
        <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
          {months.map(({first, count}, month) => {
            const top = floor - (count / most) * tallest;
            const middle = (month + 0.5) * column;
            return (
              <Fragment key={month}>
                <Rect
                  x={middle - 11}
                  y={top}
                  width={22}
                  height={floor - top}
                  fill={palette.chartBar}
                />
                <Text
                  {...textProps}
                  x={middle}
                  y={top - 5}
                  fontSize={13}
                  fill={palette.text}>
                  {count || ''}
                </Text>
                <Text
                  {...textProps}
                  x={middle}
                  y={height - 5}
                  fontSize={11}
                  fill={palette.muted}>
                  {first.format('MMM').replace('.', '')}
                </Text>
              </Fragment>
            );
          })}
          <Line
            x1={0}
            x2={width}
            y1={floor}
            y2={floor}
            stroke={palette.outline}
          />
        </Svg>
      </View>
    </View>
  );
};
