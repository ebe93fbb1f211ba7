import { ReadinessNotice } from '../../Preparedness/readiness/ReadinessNotice';
import { AccountNotices } from '../../Recovery/AccountNotices';
import { ShareNotices } from '../../Sharing/ShareNotices';
import { SyncNotices } from '../../Sync/SyncNotices';

/** Each notice renders nothing unless it has something to say. The most urgent comes first. */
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
