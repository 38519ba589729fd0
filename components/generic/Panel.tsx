import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {radius, themed} from '../../stylesheets';

/** A tinted box. */
export const Panel = ({style, ...props}: ViewProps): ReactElement => (
  <View style={[useStyles().panel, style]} {...props} />
);

const useStyles = themed(palette => ({
  panel: {
    gap: 10,
    padding: 12,
    borderRadius: radius.button,
    backgroundColor: palette.panel,
  },
}));
