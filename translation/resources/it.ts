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

export const it: Translation = {
  common: common.it,
  forms: forms.it,
  gas: gas.it,
  findings: findings.it,
  settings: settings.it,
  profiles: profiles.it,
  push: push.it,
  demo: demo.it,
  devices: devices.it,
  failure: {...linkFailure.it, ...failure.it},
  terms: terms.it,
  advice: advice.it,
  fixes: fixes.it,
  share: share.it,
  fill: fill.it,
  card: card.it,
  achievements: achievements.it,
  dateField: dateField.it,
  logbook: logbook.it,
  diveImport: diveImport.it,
  progress: progress.it,
  simulator: simulator.it,
  gear: gear.it,
  sync: sync.it,
  photos: photos.it,
  welcome: welcome.it,
  onboarding: onboarding.it,
  account: account.it,
  community: community.it,
  spots: spots.it,
  people: people.it,
  tips: tips.it,
  benefits: benefits.it,
  map: map.it,
};
