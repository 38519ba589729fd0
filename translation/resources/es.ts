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

export const es: Translation = {
  common: common.es,
  forms: forms.es,
  gas: gas.es,
  findings: findings.es,
  settings: settings.es,
  profiles: profiles.es,
  push: push.es,
  demo: demo.es,
  devices: devices.es,
  failure: {...linkFailure.es, ...failure.es},
  terms: terms.es,
  advice: advice.es,
  fixes: fixes.es,
  share: share.es,
  fill: fill.es,
  card: card.es,
  achievements: achievements.es,
  dateField: dateField.es,
  logbook: logbook.es,
  diveImport: diveImport.es,
  progress: progress.es,
  simulator: simulator.es,
  gear: gear.es,
  sync: sync.es,
  photos: photos.es,
  welcome: welcome.es,
  onboarding: onboarding.es,
  account: account.es,
  community: community.es,
  spots: spots.es,
  people: people.es,
  tips: tips.es,
  benefits: benefits.es,
  map: map.es,
};
