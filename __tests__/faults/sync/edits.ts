// What a diver, or an import, does on one phone. Each tells the model what it did.
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {samplesOf} from '../../server/support/records';
import {notedFields, typedFields, valueAt, withValue} from './model';

const sampleCount = 6;
const oneOf = (items, pick) => items[pick % items.length];

const type = async ({phone, model, kind, held, n}, path) => {
  const value = {...typedFields[kind], ...notedFields[kind]}[path](n);
  if (isDeepStrictEqual(valueAt(held, path), value)) {
    return;
  }
  const minor = !(path in typedFields[kind]);
  const edited = JSON.parse(JSON.stringify(withValue(held, path, value)));
  if (edited.autoName) {
    edited.name = `Automatic ${n}`;
  }
  if (kind === 'profile' && path === 'gases') {
    Object.assign(edited, model.rivals.edited(phone, held, path, value));
  }
  await phone.transact(each => each.save(kind, edited, {minor}));
  model.typed(held.id, path, value);
};

export const profileEdits = {
  refill: step => type(step, 'gases'),
  rename: step => type(step, 'typedName'),
};

/** `n` is the step's number, and `held` a record as this phone shows it. */
export const edits = {
  add: async ({phone, model, kind}) => {
    const samples = samplesOf(sampleCount);
    const fields = kind === 'dive' && {sampleCount, privacy: 'public'};
    const {id} = await phone.save(kind, {
      ...fields,
      ...(kind === 'profile' && {autoName: 'plain'}),
    });
    model.added(kind, {...phone.held(kind, id), ...(fields && {samples})});
  },
  edit: step => {
    const fields = {...typedFields[step.kind], ...notedFields[step.kind]};
    return type(step, oneOf(Object.keys(fields), step.pick));
  },
  remove: async ({phone, model, kind, held}) => {
    await phone.delete(kind, held.id);
    model.records.get(held.id).deleted = true;
  },
};

export const diveEdits = {
  move: step => type(step, oneOf(['startAt.date', 'startAt.time'], step.pick)),
  share: async ({phone, model, held, pick}) => {
    const {id, privacy: shown} = held;
    const others = ['private', 'followers', 'public'].filter(
      each => each !== shown,
    );
    const privacy = oneOf(others, pick);
    const mark = model.rivals.edited(phone, held, 'privacy', privacy);
    await phone.save('dive', {id, privacy, ...mark});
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
