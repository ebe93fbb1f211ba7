import account from './account.json';
import categories from './categories.json';
import common from './common.json';
import sync from './sync.json';
import documents from './documents.json';
import errors from './errors.json';
import plan from './plan.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import sharing from './sharing.json';
import settings from './settings.json';
import platform from './platform.json';
import vault from './vault.json';

export const en = {
  account,
  categories,
  common,
  documents,
  errors,
  plan,
  navigation,
  notifications,
  settings,
  sharing,
  sync,
  platform,
  vault,
};
