import {pick} from './values';

/** An action or a profile makes no sense without these. */
const needed =
  /^(kit|steps|does|on|profile|name|plannedDepthM|gases|values|ppo2Max|o2|he|role|entries|edit|key|max)$/;

/** The value with one part left out, in every way, the largest parts first. */
function* smaller(value) {
  const parts = value && typeof value === 'object' ? Object.keys(value) : [];
  const isList = Array.isArray(value);
  for (const key of parts.toReversed().filter(each => !needed.test(each))) {
    const rest = pick(value, each => each !== key);
    yield isList ? Object.values(rest) : rest;
  }
  for (const key of parts) {
    for (const part of smaller(value[key])) {
      yield isList ? value.with(key, part) : {...value, [key]: part};
    }
  }
}

const ruleOf = fault => fault?.split(':')[0];

/** The shortest run that breaks the same rule. `play` gives a run's fault, if it has one. */
export const shrink = async (first, firstFault, play) => {
  let [run, fault] = [first, firstFault];
  let candidates = [...smaller(run)];
  for (let at = 0, misses = 0; misses < candidates.length;) {
    const candidate = candidates[at % candidates.length];
    const found = await play(candidate);
    if (ruleOf(found) === ruleOf(fault)) {
      [run, fault, misses] = [candidate, found, 0];
      candidates = [...smaller(run)];
    } else {
      [at, misses] = [(at + 1) % candidates.length, misses + 1];
    }
  }
  return `${fault} ${JSON.stringify(run)}`;
};
