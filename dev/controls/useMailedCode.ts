import { useEffect, useState } from 'react';

import { fetchInboxMessages, parseSignInCode } from '../inbox/inboxClient';

const POLL_INTERVAL_MS = 1_500;

export interface MailedCode {
  email: string;
  code: string;
  /** True for the first 20 seconds after the mail arrived. */
  isRecent: boolean;
}

const RECENT_DURATION_MS = 20_000;

async function fetchMailedCode(inboxUrl: string): Promise<MailedCode | null> {
  for (const message of await fetchInboxMessages(inboxUrl)) {
    const code = parseSignInCode(message);
    if (code !== null) {
      const isRecent = Date.now() - message.receivedAt < RECENT_DURATION_MS;
      return { email: message.to, code, isRecent };
    }
  }
  return null;
}

/** The newest sign-in code in the local inbox. Null while there is none or the inbox is down. */
export function useMailedCode(inboxUrl: string): MailedCode | null {
  const [mailedCode, setMailedCode] = useState<MailedCode | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      fetchMailedCode(inboxUrl).then(setMailedCode, () => setMailedCode(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inboxUrl]);
  return mailedCode;
}
