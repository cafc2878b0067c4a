import type { en } from '@/constants/locales/en';

import { backup } from './backup';
import { brands } from './brands';
import { authentication, common, editor, errors, formats, limits } from './common';
import { fields, sizes } from './fields';
import { home, quickStart, scenarios } from './home';
import { converter, estimates, fullScreen, measurements } from './measurements';
import { photos } from './photos';
import { premium } from './premium';
import { privacy } from './privacy';
import { profileData } from './profile-data';
import { profiles } from './profiles';
import { scenarioManager } from './scenario-manager';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { styling } from './styling';
import { timeline } from './timeline';
import { validation } from './validation';

export const zhHant: typeof en = {
  authentication,
  backup,
  brands,
  common,
  converter,
  fullScreen,
  editor,
  errors,
  estimates,
  fields,
  formats,
  home,
  limits,
  measurements,
  photos,
  premium,
  privacy,
  profileData,
  profiles,
  quickStart,
  scenarioManager,
  scenarios,
  search,
  settings,
  share,
  sizes,
  styling,
  timeline,
  validation,
};
