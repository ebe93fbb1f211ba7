import type { Timestamp } from '../../../src/domain/primitives';
import type { ShareRecord } from '../../../src/domain/shareRecords';
import { collapseWhitespace } from '../../../src/domain/text';
import type { MailMessage, ServerDependencies } from '../context';

const MAX_NAME_LENGTH = 40;

/** The server does not know a reader's language, so each message has both. */
interface MailContent {
  to: string;
  subject: string;
  english: string;
  hindi: string;
}

/** Keeps only letters, so that a name cannot put a link, a phone number or a new line in a mail. */
function describePerson(name: string | null, email: string): string {
  const letters = collapseWhitespace((name ?? '').replace(/[^\p{L}\p{M}']/gu, ' '));
  return letters === '' ? email : `${[...letters].slice(0, MAX_NAME_LENGTH).join('')} (${email})`;
}

function formatOpeningTime(opensAt: Timestamp, locale: string): string {
  const options = { dateStyle: 'long', timeStyle: 'short', timeZone: 'Asia/Kolkata' } as const;
  return `${new Intl.DateTimeFormat(locale, options).format(opensAt)} IST`;
}

function createMailContents(share: ShareRecord) {
  const owner = describePerson(share.owner_name, share.owner_email);
  const grantee = describePerson(share.grantee_name, share.grantee_email);
  const keyRequest = {
    to: share.owner_email,
    english: `${grantee} accepted your invitation, but cannot open anything yet. Open Sandook once while you are online and it will give them their keys. Only your own device can do this.`,
    hindi: `${grantee} ने आपका निमंत्रण स्वीकार कर लिया है, पर अभी कुछ नहीं खोल सकते। इंटरनेट के साथ संदूक एक बार खोलें, उन्हें चाबियाँ मिल जाएँगी। यह केवल आपके अपने डिवाइस से हो सकता है।`,
  };
  const opensAt = share.access_opens_at ?? share.created_at;
  const accessRequest = {
    to: share.owner_email,
    english: `${grantee} has asked for emergency access to what you shared. It will open on ${formatOpeningTime(opensAt, 'en-IN')} unless you decline. Open Sandook to approve or decline.`,
    hindi: `${grantee} ने आपकी साझा की हुई जानकारी के लिए आपातकालीन पहुँच माँगी है। आपने मना नहीं किया तो यह ${formatOpeningTime(opensAt, 'hi-IN')} को खुल जाएगी। मंज़ूर या मना करने के लिए संदूक खोलें।`,
  };
  return {
    invitation: {
      to: share.grantee_email,
      subject: 'You have an invitation on Sandook',
      english: `${owner} has invited you to be their trusted person on Sandook, a private vault for a family's financial records. Sign in with this e-mail address to accept or decline. If you do not know them, you can ignore this message.`,
      hindi: `${owner} ने आपको संदूक पर अपना भरोसेमंद व्यक्ति बनने का निमंत्रण भेजा है। स्वीकार या मना करने के लिए इसी ई-मेल पते से साइन इन करें। अगर आप उन्हें नहीं जानते, तो इस संदेश को अनदेखा कर दें।`,
    },
    acceptance: { ...keyRequest, subject: 'Invitation accepted: open Sandook to finish sharing' },
    key_reminder: { ...keyRequest, subject: 'Reminder: open Sandook to finish sharing' },
    access_request: { ...accessRequest, subject: 'Emergency access to your Sandook was requested' },
    access_reminder: { ...accessRequest, subject: 'Reminder: emergency access opens soon' },
    access_opened_for_owner: {
      to: share.owner_email,
      subject: 'Emergency access to your Sandook has opened',
      english: `The wait has ended, and ${grantee} now has emergency access to what you shared. You can close it at any time in Sandook.`,
      hindi: `इंतज़ार का समय पूरा हो गया है और अब ${grantee} के पास आपकी साझा की हुई जानकारी की आपातकालीन पहुँच है। आप इसे संदूक में कभी भी बंद कर सकते हैं।`,
    },
    access_opened_for_grantee: {
      to: share.grantee_email,
      subject: 'Your emergency access on Sandook is open',
      english: `Your emergency access to what ${owner} shared with you is now open. You will find it in Sandook under Shared with me.`,
      hindi: `${owner} ने आपके साथ जो साझा किया है, उसकी आपातकालीन पहुँच अब खुल गई है। इसे देखने के लिए संदूक खोलें।`,
    },
    access_closed: {
      to: share.grantee_email,
      subject: 'Your emergency access on Sandook is closed',
      english: `${owner} has declined or closed your emergency access. You can ask again in Sandook if you need it.`,
      hindi: `${owner} ने आपकी आपातकालीन पहुँच को मना या बंद कर दिया है। ज़रूरत हो तो आप संदूक में दोबारा माँग सकते हैं।`,
    },
  } satisfies Record<string, MailContent>;
}

export type ShareMailType = keyof ReturnType<typeof createMailContents>;

export function createShareMail(
  type: ShareMailType,
  share: ShareRecord,
  webAppUrl: string,
): MailMessage {
  const { to, subject, english, hindi } = createMailContents(share)[type];
  const warning = 'Sandook will never ask for your PIN or your 24 words by e-mail or phone.';
  return { to, subject, text: [english, hindi, webAppUrl, warning].join('\n\n') };
}

export function sendShareMail(
  dependencies: ServerDependencies,
  type: ShareMailType,
  share: ShareRecord,
): Promise<void> {
  return dependencies.mailer.sendMail(createShareMail(type, share, dependencies.getWebAppUrl()));
}
