import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import type { ServerDependencies } from '../../functions/src/context';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { fakeReceiptVerifier } from '../billing/fakeReceiptVerifier';
import type { LocalEnvironment } from '../localEnvironment';
import { getEmulatorFirestore } from './emulatorFirestore';

export function createDevServerDependencies(
  app: App,
  environment: LocalEnvironment,
): ServerDependencies {
  return {
    firestore: getEmulatorFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer(() => ({
      host: environment.host,
      port: environment.ports.smtp,
      credentials: null,
      from: 'Sandook <no-reply@sandook.test>',
    })),
    receiptVerifier: fakeReceiptVerifier,
    getTime: Date.now,
    getSigningSecret: () => 'signing-secret-for-local-emulators',
    getWebAppUrl: () => environment.webUrl,
  };
}
