import common from './common.json';
import errors from './errors.json';
import navigation from './navigation.json';
import settings from './settings.json';
import platform from './platform.json';

export const en = {
  common,
  errors,
  navigation,
  settings,
  platform,
};
