import type {Translation} from '../shape';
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

export const de: Translation = {
  common: common.de,
  forms: forms.de,
  gas: gas.de,
  findings: findings.de,
  settings: settings.de,
  profiles: profiles.de,
  push: push.de,
  demo: demo.de,
  devices: devices.de,
  failure: {...linkFailure.de, ...failure.de},
  terms: terms.de,
  advice: advice.de,
  fixes: fixes.de,
  share: share.de,
  fill: fill.de,
  card: card.de,
  achievements: achievements.de,
  dateField: dateField.de,
  logbook: logbook.de,
  diveImport: diveImport.de,
  progress: progress.de,
  simulator: simulator.de,
  gear: gear.de,
  sync: sync.de,
  photos: photos.de,
  welcome: welcome.de,
  onboarding: onboarding.de,
  account: account.de,
  community: community.de,
  spots: spots.de,
  people: people.de,
  tips: tips.de,
  benefits: benefits.de,
  map: map.de,
};
