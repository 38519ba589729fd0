import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {layout, themed, usePalette} from '../../stylesheets';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

/** A blue label and its value, between hairlines. */
export const LabelledRow = ({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement => {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles.labelled]}>
      <AppText colour="accent" style={layout.shrink}>
        {label}
      </AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
};

type LinkRowProps = {
  title: string;
  onPress: () => void;
  icon?: IconName;
  /** Lines below the title. */
  children?: ReactNode;
};

/** A row that leads somewhere. */
export const LinkRow = ({
  title,
  onPress,
  icon,
  children,
}: LinkRowProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} size={children ? 36 : 24} />}
      <View style={styles.lines}>
        <AppText kind="strong">{title}</AppText>
        {children}
      </View>
      <Icon name="next" size={20} />
    </Touchable>
  );
};

type CheckRowProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  children?: ReactNode;
};

export const CheckRow = ({
  label,
  checked,
  onChange,
  disabled,
  children,
}: CheckRowProps): ReactElement => {
  const styles = useStyles();
  const {onBrand} = usePalette();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}>
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={20} color={onBrand} />}
      </View>
      <View style={styles.lines}>
        <AppText>{label}</AppText>
        {children}
      </View>
    </Touchable>
  );
};

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  labelled: {flexWrap: 'wrap'},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
  lines: {flex: 1, gap: 2},
  box: {
    ...layout.centred,
    width: 26,
    height: 26,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  checked: {backgroundColor: palette.brand, borderColor: palette.brand},
}));
