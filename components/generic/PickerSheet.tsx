import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {foldText} from '../../diving';
import {useFormat} from '../format/useFormat';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {TextField} from './TextField';

const step = 20;

type Props<Item> = {
  title: string;
  empty: string;
  /** Undefined while they load. */
  items: Item[] | undefined;
  nameOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
  onClose: () => void;
  children?: ReactNode;
};

/** Picks one of a list that may be long, narrowed by its name. */
export const PickerSheet = <Item extends {id: string}>({
  title,
  empty,
  items,
  nameOf,
  render,
  onClose,
  children,
}: Props<Item>): ReactElement => {
  const {t} = useFormat();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(step);
  const wanted = foldText(typed).trim();
  const matches = (items ?? []).filter(
    item => wanted === '' || foldText(nameOf(item)).includes(wanted),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {items && items.length > step / 2 && (
        <TextField
          label={t('spots.narrow')}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
      )}
      {items && matches.length === 0 && (
        <AppText colour="muted">{wanted ? t('spots.noMatch') : empty}</AppText>
      )}
      <View>
        {matches.slice(0, shown).map(item => (
          <Fragment key={item.id}>{render(item)}</Fragment>
        ))}
      </View>
      {matches.length > shown && (
        <Button
          label={t('community.more')}
          onPress={() => setShown(shown + step)}
        />
      )}
    </Sheet>
  );
};
