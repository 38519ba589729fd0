import type {ReactElement} from 'react';
import type {IconName} from '../../assets/icons';
import {layout, usePalette} from '../../stylesheets';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `onBrand` in a header. */
  colour?: 'accent' | 'danger' | 'onBrand' | 'onScrim';
  disabled?: boolean;
  repeatable?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  colour = 'accent',
  ...props
}: Props): ReactElement => (
  <Touchable
    aria-label={label}
    {...props}
    onPress={() => onPress()}
    style={layout.centred}>
    <Icon name={icon} color={usePalette()[colour]} />
  </Touchable>
);
