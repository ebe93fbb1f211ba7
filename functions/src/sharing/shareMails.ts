import type { Timestamp } from '../../../src/domain/primitives';
import type { ShareRecord } from '../../../src/domain/shareRecords';
import { collapseWhitespace } from '../../../src/domain/text';
import type { MailMessage, ServerDependencies } from '../context';

const MAX_NAME_LENGTH = 40;
const PHISHING_WARNING = [
  'Sandook will never ask for your PIN or your recovery phrase by email or phone.',
  'संदूक ईमेल या फ़ोन पर आपका पिन या रिकवरी के शब्द कभी नहीं माँगेगा।',
].join('\n');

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
    english: `${grantee} accepted your invitation, but can’t open anything yet. Open Sandook once while you are online and it will give them their keys. Only your own device can do this.`,
    hindi: `${grantee} ने आपका निमंत्रण स्वीकार कर लिया है, पर उन्हें अभी कुछ नहीं दिखता। इंटरनेट के साथ संदूक एक बार खोलें, उन्हें चाबियाँ मिल जाएँगी। यह सिर्फ़ आपके अपने डिवाइस से हो सकता है।`,
  };
  const opensAt = share.access_opens_at ?? share.created_at;
  const accessRequest = {
    to: share.owner_email,
    english: `${grantee} has asked for emergency access to what you shared. It will open on ${formatOpeningTime(opensAt, 'en-IN')} unless you decline. Open Sandook to approve or decline.`,
    hindi: `${grantee} ने आपके साझा किए रिकॉर्ड देखने के लिए इमरजेंसी अनुमति माँगी है। आपने मना नहीं किया तो यह ${formatOpeningTime(opensAt, 'hi-IN')} को खुल जाएगी। अनुमति देने या मना करने के लिए संदूक खोलें।`,
  };
  return {
    invitation: {
      to: share.grantee_email,
      subject: 'You have an invitation on Sandook / संदूक पर आपके लिए निमंत्रण',
      english: `${owner} has invited you to be their trusted person on Sandook, a private vault for a family’s financial records. Sign in with this email address to accept or decline. If you don’t know them, you can ignore this message.`,
      hindi: `${owner} ने आपको संदूक पर अपना भरोसेमंद व्यक्ति बनने का निमंत्रण भेजा है। संदूक परिवार के पैसों के रिकॉर्ड की निजी तिजोरी है। स्वीकार या मना करने के लिए इसी ईमेल पते से साइन इन करें। अगर यह नाम आपकी पहचान का नहीं है, तो इस संदेश को अनदेखा कर दें।`,
    },
    acceptance: {
      ...keyRequest,
      subject:
        'Invitation accepted: open Sandook to finish sharing / निमंत्रण स्वीकार हुआ: एक बार संदूक खोलें',
    },
    key_reminder: {
      ...keyRequest,
      subject: 'Reminder: open Sandook to finish sharing / याद से एक बार संदूक खोलें',
    },
    access_request: {
      ...accessRequest,
      subject: 'Emergency access to your Sandook was requested / इमरजेंसी अनुमति माँगी गई है',
    },
    access_reminder: {
      ...accessRequest,
      subject: 'Reminder: emergency access opens soon / इमरजेंसी अनुमति जल्द खुलने वाली है',
    },
    access_opened_for_owner: {
      to: share.owner_email,
      subject: 'Emergency access to your Sandook has opened / इमरजेंसी अनुमति खुल गई है',
      english: `The wait has ended, and ${grantee} now has emergency access to what you shared. You can close it at any time in Sandook.`,
      hindi: `इंतज़ार का समय पूरा हो गया है और अब ${grantee} के पास आपके साझा किए रिकॉर्ड की इमरजेंसी अनुमति है। इसे संदूक में कभी भी बंद किया जा सकता है।`,
    },
    access_opened_for_grantee: {
      to: share.grantee_email,
      subject: 'Your emergency access on Sandook is open / आपकी इमरजेंसी अनुमति खुल गई है',
      english: `Your emergency access to what ${owner} shared with you is now open. In Sandook, open Family, then “Shared with me”.`,
      hindi: `${owner} ने आपके साथ जो साझा किया है, उसकी इमरजेंसी अनुमति अब खुल गई है। संदूक में “परिवार” खोलें, फिर “मुझसे साझा”।`,
    },
    access_closed: {
      to: share.grantee_email,
      subject: 'Your emergency access on Sandook is closed / आपकी इमरजेंसी अनुमति बंद है',
      english: `${owner} has declined or closed your emergency access. You can ask again in Sandook if you need it.`,
      hindi: `${owner} ने आपको इमरजेंसी अनुमति नहीं दी, या उसे बंद कर दिया है। ज़रूरत हो तो संदूक में दोबारा माँगें।`,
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
  return { to, subject, text: [english, hindi, webAppUrl, PHISHING_WARNING].join('\n\n') };
}

export function sendShareMail(
  dependencies: ServerDependencies,
  type: ShareMailType,
  share: ShareRecord,
): Promise<void> {
  return dependencies.mailer.sendMail(createShareMail(type, share, dependencies.getWebAppUrl()));
}
