import type {FailureCode} from '../../models';
import * as common from './groups/common';
import * as forms from './groups/forms';
import * as gas from './groups/gas';
import * as findings from './groups/findings';
import * as settings from './groups/settings';
import * as profiles from './groups/profiles';
import * as push from './groups/push';
import * as demo from './groups/demo';
import * as devices from './groups/devices';
import * as linkFailure from './groups/linkFailure';
import * as failure from './groups/failure';
import * as terms from './groups/terms';
import * as advice from './groups/advice';
import * as fixes from './groups/fixes';
import * as share from './groups/share';
import * as fill from './groups/fill';
import * as card from './groups/card';
import * as achievements from './groups/achievements';
import * as dateField from './groups/dateField';
import * as logbook from './groups/logbook';
import * as diveImport from './groups/diveImport';
import * as progress from './groups/progress';
import * as simulator from './groups/simulator';
import * as gear from './groups/gear';
import * as sync from './groups/sync';
import * as photos from './groups/photos';
import * as welcome from './groups/welcome';
import * as onboarding from './groups/onboarding';
import * as account from './groups/account';
import * as community from './groups/community';
import * as spots from './groups/spots';
import * as people from './groups/people';
import * as tips from './groups/tips';
import * as benefits from './groups/benefits';
import * as map from './groups/map';

export const en = {
  common: common.en,
  forms: forms.en,
  gas: gas.en,
  findings: findings.en,
  settings: settings.en,
  profiles: profiles.en,
  push: push.en,
  demo: demo.en,
  devices: devices.en,
  failure: {...linkFailure.en, ...failure.en},
  terms: terms.en,
  advice: advice.en,
  fixes: fixes.en,
  share: share.en,
  fill: fill.en,
  card: card.en,
  achievements: achievements.en,
  dateField: dateField.en,
  logbook: logbook.en,
  diveImport: diveImport.en,
  progress: progress.en,
  simulator: simulator.en,
  gear: gear.en,
  sync: sync.en,
  photos: photos.en,
  welcome: welcome.en,
  onboarding: onboarding.en,
  account: account.en,
  community: community.en,
  spots: spots.en,
  people: people.en,
  tips: tips.en,
  benefits: benefits.en,
  map: map.en,
} as const satisfies {
  failure: Record<FailureCode, string>;
  [group: string]: object;
};
