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

export const fr: Translation = {
  common: common.fr,
  forms: forms.fr,
  gas: gas.fr,
  findings: findings.fr,
  settings: settings.fr,
  profiles: profiles.fr,
  push: push.fr,
  demo: demo.fr,
  devices: devices.fr,
  failure: {...linkFailure.fr, ...failure.fr},
  terms: terms.fr,
  advice: advice.fr,
  fixes: fixes.fr,
  share: share.fr,
  fill: fill.fr,
  card: card.fr,
  achievements: achievements.fr,
  dateField: dateField.fr,
  logbook: logbook.fr,
  diveImport: diveImport.fr,
  progress: progress.fr,
  simulator: simulator.fr,
  gear: gear.fr,
  sync: sync.fr,
  photos: photos.fr,
  welcome: welcome.fr,
  onboarding: onboarding.fr,
  account: account.fr,
  community: community.fr,
  spots: spots.fr,
  people: people.fr,
  tips: tips.fr,
  benefits: benefits.fr,
  map: map.fr,
};
