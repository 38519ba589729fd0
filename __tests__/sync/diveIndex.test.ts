import fc from 'fast-check';
import {newestFirst} from '../../diving';
import {noDives, withDives} from '../../store/records/diveIndex';

test('after any changes the logbook is in order, and earlier states are as they were', () => {
  const id = fc.constantFrom('aa1', 'aa2', 'aa3', 'b1', 'c1', 'c2', 'd', 'e');
  const day = fc.option(fc.integer({min: 1, max: 4}), {nil: undefined});
  fc.assert(
    fc.property(fc.array(fc.array(fc.tuple(id, day))), batches => {
      const states = [[noDives, new Map()]];
      for (const batch of batches) {
        const changes = batch.map(([key, n]) => [
          key,
          n && {id: key, startAt: `2026-05-0${n}T09:30:00`},
        ]);
        const [index, model] = states.at(-1);
        const next = [...new Map([...model, ...changes])].filter(
          ([, dive]) => dive,
        );
        states.push([withDives(index, changes), new Map(next)]);
      }
      for (const [index, model] of states) {
        expect({...index.byId}).toEqual(Object.fromEntries(model));
        expect('aa1' in index.byId).toBe(model.has('aa1'));
        expect(index.newestFirst).toEqual(newestFirst([...model.values()]));
      }
    }),
    {seed: 13},
  );
});
