import {checkProfile, gasBand} from '../../diving';
import cases from '../cases/profiles.json';

const brief = findings =>
  findings.map(({code, level, gas}) => `${code} ${level} ${gas}`).sort();

test.each(cases)('$name', ({profile, findings, modMeters}) => {
  expect(brief(checkProfile(profile))).toEqual(brief(findings));
  if (modMeters) {
    const {gases, values} = profile;
    expect(gases.map(gas => gasBand(gas, gases, values).modM)).toEqual(
      modMeters,
    );
  }
});
