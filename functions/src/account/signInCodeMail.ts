import type { Language } from '../../../src/domain/language';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../src/domain/operations/accountOperations';
import type { MailMessage } from '../context';

export function createSignInCodeMail(to: string, code: string, language: Language): MailMessage {
  if (language === 'hi') {
    return {
      to,
      subject: `${code} आपका संदूक कोड है`,
      text: [
        `साइन इन करने के लिए संदूक में यह कोड डालें: ${code}`,
        `यह ${SIGN_IN_CODE_LIFETIME_MINUTES} मिनट तक, सिर्फ़ एक बार चलेगा। इसे किसी को न बताएँ।`,
        'अगर आपने कोड नहीं माँगा था, तो इस ईमेल को अनदेखा करें। हम आपका पिन या रिकवरी के शब्द कभी नहीं माँगते।',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `${code} is your Sandook code`,
    text: [
      `Enter this code in Sandook to sign in: ${code}`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t tell it to anyone.`,
      'If you didn’t ask for a code, you can ignore this email. We never ask for your PIN or your recovery phrase.',
    ].join('\n\n'),
  };
}
