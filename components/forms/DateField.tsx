import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText, Banner} from '../generic';
import {DatePicker} from './DatePicker';
import type {Fields} from './draft';
import {useTextField, type FieldName} from './fields';
import type {EditForm} from './useEditForm';

type Props<Of extends Fields> = {
  form: EditForm<Of>;
  name: FieldName<Of, string>;
  label: string;
  mode?: 'date' | 'time';
  style?: StyleProp<ViewStyle>;
};

/** A day or a time of day, which has no zone. */
export const DateField = <Of extends Fields>({
  form,
  name,
  label,
  mode = 'date',
  style,
}: Props<Of>): ReactElement => {
  const {value, onChangeText, error} = useTextField(form, name);
  const optional = form.fields[name]?.read('' as never).error === undefined;
  return (
    <View style={[layout.tight, style]}>
      <AppText kind="label">{label}</AppText>
      <DatePicker {...{label, mode, value, optional}} onChange={onChangeText} />
      {typeof error === 'string' && <Banner tone="danger" text={error} />}
    </View>
  );
};
