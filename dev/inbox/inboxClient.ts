export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

/** Resolves to the newest messages first; only those sent to `recipient` when it is given. */
export async function fetchInboxMessages(
  inboxUrl: string,
  recipient?: string,
): Promise<InboxMessage[]> {
  const query = recipient === undefined ? '' : `?to=${encodeURIComponent(recipient)}`;
  const response = await fetch(`${inboxUrl}/messages${query}`);
  return (await response.json()) as InboxMessage[];
}

/** Returns null for a message that holds no code. Six digits inside an address or URL are not one. */
export function parseSignInCode(message: Pick<InboxMessage, 'text'>): string | null {
  return /(?:^|\s)(\d{6})[.।]?(?:\s|$)/.exec(message.text)?.[1] ?? null;
}

/** Resolves to the newest code that was mailed to `recipient`, or to null if there is none. */
export async function fetchSignInCode(inboxUrl: string, recipient: string): Promise<string | null> {
  const messages = await fetchInboxMessages(inboxUrl, recipient);
  return messages.map(parseSignInCode).find(code => code !== null) ?? null;
}
