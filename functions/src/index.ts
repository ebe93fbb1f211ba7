import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/smtpMailer';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM', { description: 'The From header of every e-mail' });
const webAppUrl = defineString('WEB_APP_URL', { description: 'The address that e-mails link to' });
const signingSecret = defineSecret('SIGNING_SECRET');

const app = initializeApp();

export const { callOperation, runHourlyJobs, runDailyJobs } = createFunctions(
  {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer(() => ({
      host: smtpHost.value(),
      port: smtpPort.value(),
      credentials: { user: smtpUser.value(), pass: smtpPassword.value() },
      from: mailFrom.value(),
    })),
    receiptVerifier: null,
    getTime: Date.now,
    getSigningSecret: () => signingSecret.value(),
    getWebAppUrl: () => webAppUrl.value(),
  },
  { secrets: [smtpPassword, signingSecret] },
);
