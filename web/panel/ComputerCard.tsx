import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createFormat,
  settingName,
  settingText,
  slotText,
} from '../../components/format';
import {AppText, Button, Panel, Toggle} from '../../components/generic';
import {isGasKey, readSlots} from '../../diving';
import {advertOf, type Faults, type VirtualComputer} from '../../virtual';

const hourSec = 3600;

const faultSwitches = {
  outOfRange: {outOfRange: true},
  vanishAfterWrite: {vanishAfterWrite: true},
  ignoreKey: {ignoreKey: 'gas1.o2'},
  correctsOnClose: {correctsOnClose: {'gas1.o2': 21}},
  forgetsOnClose: {forgetsOnClose: true},
  dropAfterDives: {dropAfterDives: 2},
} satisfies Partial<Record<keyof Faults, Faults>>;

export const ComputerCard = ({
  computer,
}: {
  computer: VirtualComputer;
}): ReactElement => {
  const {t, i18n} = useTranslation();
  const format = createFormat(t, i18n.language, 'metric');
  const [open, setOpen] = useState(false);
  const {values, diveInProgress, clockOffsetSec} = computer.state;
  const {name} = advertOf(computer);
  const line = (label: string, text: string): ReactElement => (
    <AppText key={label} kind="small" colour="text">
      {t('common.labelled', {label, text})}
    </AppText>
  );
  const setFault = (fault: keyof typeof faultSwitches, on: boolean): void => {
    computer.faults = {
      ...computer.faults,
      ...(on ? faultSwitches[fault] : {[fault]: undefined}),
    };
    computer.onChange?.();
  };
  return (
    <Panel role="region" aria-label={name}>
      <AppText kind="strong">{name}</AppText>
      {readSlots(values).map(
        (slot, index) =>
          slot.enabled &&
          line(t('gas.number', {number: index + 1}), slotText(t, format, slot)),
      )}
      {Object.entries(values)
        .filter(
          ([key, value]) =>
            !isGasKey(key) &&
            (open || value !== computer.model.factoryValues[key]),
        )
        .map(([key, value]) =>
          line(settingName(t, key), settingText(t, format, key, value)),
        )}
      {open && (
        <>
          <Toggle
            label={t('demo.diving')}
            value={diveInProgress}
            onChange={on => computer.update({diveInProgress: on})}
          />
          {computer.model.hasClock && (
            <Toggle
              label={t('demo.clockOut')}
              value={Math.abs(clockOffsetSec) > hourSec / 2}
              onChange={on =>
                computer.update({clockOffsetSec: on ? hourSec : 0})
              }
            />
          )}
          {(Object.keys(faultSwitches) as (keyof typeof faultSwitches)[]).map(
            fault => (
              <Toggle
                key={fault}
                label={t(`demo.faults.${fault}`)}
                value={Boolean(computer.faults[fault])}
                onChange={on => setFault(fault, on)}
              />
            ),
          )}
          <Button
            label={t('demo.reset')}
            onPress={() =>
              computer.update({values: computer.model.factoryValues})
            }
          />
        </>
      )}
      <Button
        kind="quiet"
        label={t(open ? 'demo.less' : 'demo.more')}
        onPress={() => setOpen(!open)}
      />
    </Panel>
  );
};
