import type {ReactElement} from 'react';
import {View} from 'react-native';
import {diveLimits, maxPhotosPerDive} from '../../../models';
import {layout} from '../../../stylesheets';
import {useFormat} from '../../format';
import {useField} from '../../forms';
import {Panel, TextField} from '../../generic';
import {Photo, PhotoPicker} from '../../photos';
import type {DiveFormProps} from './diveFields';

type Props = DiveFormProps & {
  /** Photographers tag each photo. */
  tagged: boolean;
};

export const PhotoFields = ({form, tagged}: Props): ReactElement => {
  const {t} = useFormat();
  const keys = useField(form, 'photoKeys');
  const tags = useField(form, 'photoTags');
  return (
    <>
      <PhotoPicker
        keys={keys.value}
        max={maxPhotosPerDive}
        onChange={keys.onChange}
      />
      {(tagged ? keys.value : []).map((key, index) => {
        const own = tags.value[key] ?? {species: '', rig: ''};
        return (
          <Panel key={key} style={layout.row}>
            <Photo photoKey={key} />
            <View style={[layout.fill, layout.tight]}>
              {(['species', 'rig'] as const).map(name => (
                <TextField
                  key={name}
                  label={t(`logbook.editor.${name}`)}
                  spoken={t('logbook.editor.photoField', {
                    number: index + 1,
                    field: t(`logbook.editor.${name}`),
                  })}
                  maxLength={diveLimits.nameLength}
                  value={own[name]}
                  onChangeText={text =>
                    tags.onChange({
                      ...tags.value,
                      [key]: {...own, [name]: text},
                    })
                  }
                />
              ))}
            </View>
          </Panel>
        );
      })}
    </>
  );
};
