import fc from 'fast-check';
import {mergeVersions} from '../../protocol/sync';
import {typedFields, valueAt, withValue} from '../faults/sync/model';
import {blank} from '../server/support/records';

const updatedAt = '2026-01-01T00:00:00.000Z';

test.each(Object.keys(typedFields))(
  'a %s keeps the latest edit of each field, in any order and with repeats',
  kind => {
    const created = {...blank[kind](), ownerId: 'diver', updatedAt};
    const fields = Object.entries(typedFields[kind]);
    const edits = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...fields)), {
      maxLength: 30,
    });
    const arrivals = fc.shuffledSubarray([0, 1, 2, 0, 1, 2], {minLength: 6});
    fc.assert(
      fc.property(edits, arrivals, (steps, order) => {
        const phones = [0, 1, 2].map(() => ({
          record: created,
          stamps: {},
          basedOn: updatedAt,
        }));
        const latest = new Map();
        steps.forEach(([index, [path, valueOf]], n) => {
          const phone = phones[index];
          phone.record = withValue(phone.record, path, valueOf(n));
          phone.stamps[path] = n;
          latest.set(path, valueOf(n));
        });
        const {record} = order.reduce(
          (stored, index) =>
            mergeVersions(
              {...stored, kind, updatedAt},
              {...phones[index], kind},
            ),
          {record: created, stamps: {}},
        );
        for (const [path] of fields) {
          expect(valueAt(record, path)).toEqual(
            latest.has(path) ? latest.get(path) : valueAt(created, path),
          );
        }
      }),
      {seed: 13},
    );
  },
);
