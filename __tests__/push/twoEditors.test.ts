// A profile that is open in the editor while another phone's edit arrives.

import {selectProfile} from '../../store';
import {gas, nitrox, withComputer} from './support';

const editedOnBoth = async (here, there) => {
  const rig = await withComputer();
  const opened = await rig.store({
    ...nitrox,
    values: {ppo2Max: 1.4, gfLow: 30, gfHigh: 85},
  });
  const edited = change => ({
    ...opened,
    ...change,
    values: {...opened.values, ...change.values},
  });
  await rig.store(edited(there));
  await rig.store({...edited(here), opened});
  return {...rig, profile: selectProfile(rig.app.state(), opened.id)};
};

test('renaming it keeps the other phone’s gas', async () => {
  const {profile} = await editedOnBoth({name: 'Reef'}, {gases: [gas(28)]});
  expect(profile).toMatchObject({name: 'Reef', gases: [gas(28)]});
});

test('GF low 80 from one phone over GF high 70 from the other is kept, and never pushed', async () => {
  const {profile, send, writes} = await editedOnBoth(
    {values: {gfLow: 80}},
    {values: {gfHigh: 70}},
  );
  expect(profile.values).toMatchObject({gfLow: 80, gfHigh: 70});
  expect(await send({kind: 'profile', profile})).toMatchObject({
    reason: 'blocked',
    blocks: [{code: 'settingOrder'}],
  });
  expect(writes()).toEqual([]);
});
