import {checkProfile, gasBand} from '../../diving';
import {readReference} from '../support/reference';

const cases = readReference('cases/profiles.json');
const brief = findings =>
  findings.map(({code, level, gas}) => `${code} ${level} ${gas}`).sort();

(cases ? test : test.skip).each(cases ?? [{name: 'reference gas sets'}])(
  '$name',
  ({profile, findings, modMeters}) => {
    expect(brief(checkProfile(profile))).toEqual(brief(findings));
    if (modMeters) {
      const {gases, values} = profile;
      expect(gases.map(gas => gasBand(gas, gases, values).modM)).toEqual(
        modMeters,
      );
    }
  },
);
