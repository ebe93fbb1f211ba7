import { ReadinessNotice } from '../../Preparedness/readiness/ReadinessNotice';
import { AccountNotices } from '../../Recovery/AccountNotices';
import { ShareNotices } from '../../Sharing/ShareNotices';
import { SyncNotices } from '../../Sync/SyncNotices';

/** Each notice renders null unless its condition holds. The most urgent comes first. */
export function HomeNotices() {
  return (
    <>
      <SyncNotices />
      <ShareNotices />
      <AccountNotices />
      <ReadinessNotice />
    </>
  );
}
