import { html } from './html';
import { type PageContext, renderList, renderPage } from './pageLayout';

export interface RecoverySheetAccount {
  displayName: string;
  email: string;
  words: readonly string[];
}

export function renderRecoverySheetPage(
  { displayName, email, words }: RecoverySheetAccount,
  context: PageContext,
  webAppUrl: string | null,
): string {
  const { t } = context;
  const steps = [
    webAppUrl
      ? t('preparedness.recoverySheet.page.installOrOpen', { url: webAppUrl })
      : t('preparedness.recoverySheet.page.install'),
    t('preparedness.recoverySheet.page.signIn'),
    t('preparedness.recoverySheet.page.enterWords', { lostLabel: t('account.restore.lost') }),
    t('preparedness.recoverySheet.page.choosePin'),
    t('preparedness.recoverySheet.page.openSummary', {
      summaryLabel: t('navigation.pages.PreparednessSummary'),
    }),
  ];

  return renderPage(context, {
    title: t('navigation.pages.RecoverySheet'),
    subtitle: t('preparedness.recoverySheet.page.introduction', { name: displayName }),
    body: html`<main class="sheet">
      <dl class="totals">
        <div>
          <dt>${t('preparedness.recoverySheet.page.email')}</dt>
          <dd>${email}</dd>
        </div>
      </dl>
      <h2>${t('account.phrase.wordList')}</h2>
      <ol class="words" lang="en">
        ${words.map((word, index) => html`<li><span class="muted">${index + 1}</span>${word}</li>`)}
      </ol>
      <p class="note warning">${t('account.phrase.secrecyWarning')}</p>
      <h2>${t('preparedness.recoverySheet.page.stepsTitle')}</h2>
      ${renderList(steps)}
      <p class="blank muted">${t('preparedness.recoverySheet.page.mailboxHint')}</p>
    </main>`,
  });
}
