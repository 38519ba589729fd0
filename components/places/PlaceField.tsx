import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {PlaceKind} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {
  AppText,
  Button,
  Icon,
  IconButton,
  LinkRow,
  PickerSheet,
} from '../generic';
import {pinIcons} from '../map/types';
import {ConnectionBanner, QueryStatus, usePlaces} from '../remote';

type Props = {
  kind: PlaceKind;
  value: string | null;
  onChange: (id: string | null) => void;
};

/** Chooses a spot or a shop. What was chosen is kept while its name can't be fetched. */
export const PlaceField = ({kind, value, onChange}: Props): ReactElement => {
  const {t} = useFormat();
  const query = usePlaces(kind);
  const [picking, setPicking] = useState(false);
  const name = query.currentData?.find(place => place.id === value)?.name;
  return value ? (
    <View style={layout.row}>
      <Icon name={pinIcons[kind]} />
      <AppText kind="strong" style={layout.fill}>
        {name ?? t(`spots.field.${kind}.chosen`)}
      </AppText>
      <IconButton
        icon="close"
        label={t(`spots.field.${kind}.remove`)}
        onPress={() => onChange(null)}
      />
    </View>
  ) : (
    <>
      <Button
        icon={pinIcons[kind]}
        label={t(`spots.field.${kind}.choose`)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t(`spots.field.${kind}.choose`)}
          empty={t(`spots.field.${kind}.none`)}
          items={query.currentData}
          nameOf={place => place.name}
          render={place => (
            <LinkRow
              icon={pinIcons[kind]}
              title={place.name}
              onPress={() => {
                setPicking(false);
                onChange(place.id);
              }}
            />
          )}
          onClose={() => setPicking(false)}>
          <ConnectionBanner />
          <QueryStatus query={query} />
        </PickerSheet>
      )}
    </>
  );
};
