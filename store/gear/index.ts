import {createSelector} from '@reduxjs/toolkit';
import {blankGear} from '../../diving';
import type {GearItem} from '../../models';
import {newId} from '../../protocol';
import {command} from '../core/command';
import {selectGearById} from '../records';
import {transact} from '../records/accountContext';

/** With no id it is a new item. */
export type GearEdit = {gearId?: string; changes: Partial<GearItem>};

export const saveGearEdit = command(
  'gear/save',
  ({gearId, changes}: GearEdit) =>
    transact(async transaction => {
      const before = gearId
        ? await transaction.getRecord('gear', gearId)
        : {...blankGear, id: newId()};
      if (!gearId || Object.keys(changes).length > 0) {
        await transaction.save('gear', {...before, ...changes});
      }
    }),
);

export const removeGear = command('gear/remove', (gearId: string) =>
  transact(transaction => transaction.delete('gear', gearId)),
);

export const selectGearList = createSelector(selectGearById, items =>
  Object.values(items),
);
