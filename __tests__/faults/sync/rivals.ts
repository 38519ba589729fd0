// The model's rules for edits that were made without seeing each other.
import {isDeepStrictEqual} from 'node:util';

export const audiences = ['private', 'followers', 'public'];

/**
 * A phone has surely seen an edit if it shows the mark that was saved with it.
 * It may have seen it if any requests and replies could have carried it there.
 */
export const createRivals = () => {
  const edits = [];
  const reach = new Map();
  const reached = holder => reach.get(holder) ?? new Set();
  const of = (id, path) =>
    edits.filter(edit => edit.id === id && edit.path === path);
  const mayBeRivals = (one, other) =>
    one !== other && !one.shown[other.mark] && !other.shown[one.mark];
  const surelyUnseen = all =>
    all.filter(edit => !all.some(other => other.mayHaveSeen.has(edit)));

  return {
    reached,
    carry: (carried, holder) =>
      reach.set(holder, new Set([...reached(holder), ...carried])),
    /** Call it before the save, and save the fields that it returns too. */
    edited: (phone, shown, path, value) => {
      const mark = `mark${edits.length}`;
      const mayHaveSeen = reached(phone);
      edits.push({id: shown.id, path, value, mark, shown, mayHaveSeen});
      reach.set(phone, new Set([...mayHaveSeen, edits.at(-1)]));
      return {[mark]: true};
    },
    /** The last choice, or a narrower rival, and none wider than a choice that nobody saw. */
    privacies: id => {
      const all = of(id, 'privacy');
      const widest = Math.min(
        ...surelyUnseen(all).map(({value}) => audiences.indexOf(value)),
      );
      const standing = all.filter(
        edit => !all.some(other => other.shown[edit.mark]),
      );
      const unseen = all.filter(edit =>
        standing.some(other => !other.shown[edit.mark]),
      );
      // A choice that lost to a narrower rival goes on with that rival's value.
      const beat = (edit, other) =>
        mayBeRivals(edit, other) &&
        audiences.indexOf(edit.value) < audiences.indexOf(other.value);
      return all
        .filter(edit =>
          unseen.some(other => other === edit || beat(edit, other)),
        )
        .map(({value}) => value)
        .filter(value => audiences.indexOf(value) <= widest);
    },
    /** Gases that nobody saw are in the profile or a copy, and only a rival has a copy. */
    gasFaults: (profiles, copies) => {
      const holds = value => each => isDeepStrictEqual(each.gases, value);
      const lost = profiles.flatMap(profile =>
        surelyUnseen(of(profile.id, 'gases')).filter(
          ({value}) => ![profile, ...copies].some(holds(value)),
        ),
      );
      const rivals = edits.filter(edit =>
        of(edit.id, 'gases').some(other => mayBeRivals(edit, other)),
      );
      const needless = copies.filter(
        copy => !rivals.some(({value}) => holds(value)(copy)),
      );
      return [
        ...lost.map(({value}) => `lost gases ${JSON.stringify(value)}`),
        ...needless.map(({gases}) => `needless copy ${JSON.stringify(gases)}`),
      ];
    },
  };
};
