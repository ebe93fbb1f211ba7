import account from './account.json';
import backup from './backup.json';
import categories from './categories.json';
import claims from './claims.json';
import common from './common.json';
import sync from './sync.json';
import documents from './documents.json';
import errors from './errors.json';
import plan from './plan.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import sharing from './sharing.json';
import preparedness from './preparedness.json';
import settings from './settings.json';
import platform from './platform.json';
import vault from './vault.json';

export const en = {
  account,
  backup,
  categories,
  claims,
  common,
  documents,
  errors,
  plan,
  navigation,
  notifications,
  preparedness,
  settings,
  sharing,
  sync,
  platform,
  vault,
};
