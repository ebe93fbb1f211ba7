import { createTestDocument } from '../../../../testing/documentFactory';
import { createTestItem, createTestNominee } from '../../../../testing/itemFactory';
import { OWNER } from '../../../domain/items/people';
import { createI18n } from '../../../i18n/createI18n';
import type { Summary } from '../summary/useSummary';
import type { PageContext } from './pageLayout';
import { DEFAULT_PRINT_OPTIONS, type PrintOptions } from './printedFields';
import { renderRecoverySheetPage } from './recoverySheetPage';
import { renderSummaryPage } from './summaryPage';

const MARKUP = '<img src=x onerror="alert(1)">';
const context: PageContext = { t: createI18n('en').t, language: 'en', today: '2027-01-10' };
const deposit = createTestItem({
  category: 'fixed_deposit',
  payload: {
    title: 'FD 140052207712',
    identifier: '30214564821',
    linked_account: 'HDFC 5010 0238 8109',
    contact_phone: '9876543210',
    value_inr: 48_230_000,
    notes: 'Meant for college',
    nominees: [createTestNominee()],
  },
});

function renderSummary(overrides: Partial<Summary> = {}, options: Partial<PrintOptions> = {}) {
  const summary: Summary = {
    vaultId: deposit.vault_id,
    ownerName: 'Meera Sharma',
    items: [deposit],
    documents: [],
    unreadableCount: 0,
    coverage: 'own_vault',
    share: undefined,
    ...overrides,
  };
  return renderSummaryPage(summary, OWNER, context, { ...DEFAULT_PRINT_OPTIONS, ...options });
}

function createDocument(payload: { file_name: string; label?: 'will' }) {
  const document = createTestDocument();
  return { ...document, payload: { ...document.payload, ...payload } };
}

describe('the printed summary', () => {
  it.each([
    ['an identifier', '30214564821', 'hasFullIdentifiers'],
    ['an account number in a title', '140052207712', 'hasFullIdentifiers'],
    ['an account number in a text field', '5010 0238 8109', 'hasFullIdentifiers'],
    ['an amount', '4,82,300', 'hasAmounts'],
    ['a note', 'Meant for college', 'hasNotes'],
  ])('has %s only when chosen', (_description, text, optionName) => {
    expect(renderSummary()).not.toContain(text);
    expect(renderSummary({}, { [optionName]: true })).toContain(text);
  });

  it.each(['₹5,00,000', 'Rs. 50,000/-', 'INR 5000', '1.5 Cr', '50 lakh rupees', '५ लाख रुपये'])(
    'masks the amount %s in a title',
    amount => {
      const item = createTestItem({ payload: { title: `Deposit of ${amount} for Diya` } });

      expect(renderSummary({ items: [item] })).toContain('Deposit of ₹ •••• for Diya');
    },
  );

  it('keeps the numbers of an address', () => {
    const title = 'Towers 2, survey 12,145, 4 Cross Road';

    expect(renderSummary({ items: [createTestItem({ payload: { title } })] })).toContain(title);
  });

  it('says that the nominee of a joint holding comes after its holders', () => {
    const item = createTestItem({
      payload: { holders: [OWNER, { name: 'Arjun' }], nominees: [createTestNominee()] },
    });

    expect(renderSummary({ items: [item] })).toContain('only after all joint holders');
  });

  it('keeps the last digits of a masked identifier', () => {
    expect(renderSummary()).toContain('•••• 4821');
  });

  it('keeps a contact’s phone number whole', () => {
    expect(renderSummary()).toContain('9876543210');
  });

  it('escapes markup wherever users can type it', () => {
    const item = createTestItem({
      category: 'insurance_vehicle',
      payload: {
        title: MARKUP,
        institution: MARKUP,
        identifier: MARKUP,
        notes: MARKUP,
        holders: [OWNER, { name: MARKUP }],
        nominees: [createTestNominee({ name: MARKUP, relation: MARKUP })],
      },
    });
    const documents = [createDocument({ file_name: MARKUP })];

    const page = renderSummary(
      { ownerName: MARKUP, items: [item], documents, coverage: 'items' },
      { hasFullIdentifiers: true, hasNotes: true },
    );

    expect(page).not.toContain('<img');
    expect(page).toContain('&#60;img');
  });

  it('says when it covers only part of a vault', () => {
    expect(renderSummary({ coverage: 'items' })).toContain('only part of the vault');
  });

  it('lists the will before the assets', () => {
    const page = renderSummary({
      documents: [createDocument({ file_name: 'Last will.pdf', label: 'will' })],
    });

    expect(page).toMatch(/Last will\.pdf[\s\S]*What exists/);
  });
});

describe('the recovery sheet', () => {
  const account = { displayName: 'Meera', email: 'meera@example.com', words: ['river', 'able'] };

  it('has the address and the numbered words in order', () => {
    const text = renderRecoverySheetPage(account, context, null).replace(/<[^>]+>|\s/g, '');

    expect(text).toMatch(/meera@example\.com.*1river2able/);
  });

  it('escapes markup in the name', () => {
    const page = renderRecoverySheetPage({ ...account, displayName: MARKUP }, context, null);

    expect(page).not.toContain('<img');
  });
});
