// What a diver, or an import, does on one phone. Each tells the model what it did.
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {samplesOf} from '../../server/support/records';
import {notedFields, typedFields, valueAt, withValue} from './model';

const sampleCount = 6;
const oneOf = (items, pick) => items[pick % items.length];

/** `n` is the step's number, and `held` a record as this phone shows it. */
export const edits = {
  add: async ({phone, model, kind}) => {
    const samples = samplesOf(sampleCount);
    const fields = kind === 'dive' && {sampleCount, privacy: 'public'};
    const {id} = await phone.save(kind, {...fields});
    model.added(kind, {...phone.held(kind, id), ...(fields && {samples})});
  },
  edit: async ({phone, model, kind, held, pick, n}) => {
    const fields = Object.entries({...typedFields[kind], ...notedFields[kind]});
    const [path, valueOf] = oneOf(fields, pick);
    if (!isDeepStrictEqual(valueAt(held, path), valueOf(n))) {
      const minor = !(path in typedFields[kind]);
      const edited = JSON.parse(
        JSON.stringify(withValue(held, path, valueOf(n))),
      );
      await phone.transact(each => each.save(kind, edited, {minor}));
      model.typed(held.id, path, valueOf(n));
    }
  },
  remove: async ({phone, model, kind, held}) => {
    await phone.delete(kind, held.id);
    model.records.get(held.id).deleted = true;
  },
};

export const diveEdits = {
  share: async ({phone, model, held: {id, privacy: shown}, pick}) => {
    const others = ['private', 'followers', 'public'].filter(
      each => each !== shown,
    );
    const privacy = oneOf(others, pick);
    await phone.save('dive', {id, privacy});
    model.typed(id, 'privacy', privacy);
  },
  addPhoto: async ({phone, model, held: {id, ownerId, photoKeys}, photo}) => {
    const key = randomUUID();
    await phone.photos.open(ownerId).write(key, photo);
    await phone.save('dive', {id, photoKeys: [...photoKeys, key]});
    model.records.get(id).photos.add(key);
  },
  removePhoto: async ({phone, model, held: {id, photoKeys}, pick}) => {
    const key = oneOf(photoKeys, pick);
    await phone.save('dive', {
      id,
      photoKeys: photoKeys.filter(each => each !== key),
    });
    model.records.get(id).photos.delete(key);
  },
  tagPhoto: async ({
    phone,
    model,
    held: {id, photoKeys, photoTags},
    pick,
    n,
  }) => {
    const [key] = photoKeys;
    if (key) {
      const name = oneOf(['species', 'rig'], pick);
      const tags = {
        species: '',
        rig: '',
        ...photoTags[key],
        [name]: `tag ${n}`,
      };
      await phone.save('dive', {id, photoTags: {...photoTags, [key]: tags}});
      model.typed(id, `photoTags.${key}.${name}`, `tag ${n}`);
    }
  },
  /** A second reading gives as many samples, and another temperature. */
  correct: async ({phone, model, held, n}) => {
    const {id} = held;
    const minTempC = n / 4 + 0.1;
    const samples = samplesOf(sampleCount).map(([t, depthM]) => [
      t,
      depthM,
      minTempC,
      null,
    ]);
    model.imported(id, 'samples', await phone.samples(id), samples);
    model.imported(id, 'minTempC', held.minTempC, minTempC);
    await phone.save('dive', {id, minTempC, samples}, {minor: true});
  },
};
