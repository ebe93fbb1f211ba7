import { getCategoryDefinition } from '../../../domain/items/categories';
import type { Person } from '../../../domain/items/itemPayload';
import { formatAmount } from '../../../domain/money';
import {
  groupByInstitution,
  groupByNominee,
  type Nomination,
} from '../../../domain/preparedness/summaryGroups';
import { ITEM_KINDS } from '../../../domain/records';
import { joinParts } from '../../../domain/text';
import type { VaultDocument, VaultItem } from '../../../domain/vaultContent';
import { getCategoryName } from '../../Vault/text/categoryText';
import type { DisplayContext } from '../../Vault/text/displayFields';
import { describeNominee, formatNomineeShare } from '../../Vault/text/nomineeText';
import { getNominationCondition, listNomineeTotals, listTotals } from '../summary/summaryText';
import type { Summary } from '../summary/useSummary';
import { renderGuideSections } from './guideSections';
import { html, type SafeHtml } from './html';
import { type PageContext, renderFields, renderPage, renderRow } from './pageLayout';
import { listPrintedFields, maskFreeText, type PrintOptions } from './printedFields';

type SummaryContext = DisplayContext & { options: PrintOptions };

function renderSection(title: string, blocks: SafeHtml[]) {
  return (
    blocks.length > 0 &&
    html`<h2>${title}</h2>
      ${blocks}`
  );
}

function renderItem(item: VaultItem, context: SummaryContext): SafeHtml {
  const { t, options } = context;
  const { title, notes } = item.payload;
  return html`${[
    renderRow(
      maskFreeText(title, options),
      getCategoryName(t, getCategoryDefinition(item).id),
      renderFields(listPrintedFields(item, context, options)),
    ),
    options.hasNotes && notes && html`<p class="item-notes">${notes}</p>`,
  ]}`;
}

function renderInstitutions(items: VaultItem[], context: SummaryContext): SafeHtml[] {
  return groupByInstitution(items).map(
    group =>
      html`<h3>${maskFreeText(group.name, context.options)}</h3>
        ${group.items.map(item => renderItem(item, context))}`,
  );
}

function renderNomination(
  { item: { payload }, nominee, index, paise }: Nomination,
  { t, options }: SummaryContext,
): SafeHtml {
  const share = joinParts([
    options.hasAmounts && paise !== undefined && formatAmount(paise),
    formatNomineeShare(t, nominee.share_pct, index, payload.is_successive_nomination),
  ]);
  const title = joinParts([
    maskFreeText(payload.title, options),
    getNominationCondition(t, payload),
  ]);
  return html`<p class="line"><span>${title}</span><span>${share}</span></p>`;
}

function renderNominees(items: VaultItem[], context: SummaryContext): SafeHtml[] {
  const { t, language, today, ownerName, options } = context;
  const rows = groupByNominee(items, ownerName).map(group =>
    renderRow(
      group.nominee.name,
      joinParts([
        describeNominee(t, group.nominee, language, today),
        ...(options.hasAmounts ? listNomineeTotals(t, group, formatAmount) : []),
      ]),
      html`${group.nominations.map(nomination => renderNomination(nomination, context))}`,
    ),
  );
  return rows.length > 0 ? [...rows, html`<p class="note">${t('claims.nomineeMeaning')}</p>`] : [];
}

function renderDocument({ payload }: VaultDocument, { t, options }: SummaryContext): SafeHtml {
  const location = {
    label: t('categories.fields.original_location'),
    text: maskFreeText(payload.original_location, options),
  };
  return renderRow(
    maskFreeText(payload.file_name, options),
    payload.label ? t(`documents.labels.${payload.label}`) : '',
    renderFields(location.text ? [location] : []),
  );
}

function renderOverview(summary: Summary, { t, options }: SummaryContext): SafeHtml {
  const { statistics, missingText } = listTotals(t, summary, formatAmount);
  const { coverage, ownerName, unreadableCount, share } = summary;
  const warnings = [
    coverage === 'items' && t('preparedness.summary.partial', { name: ownerName }),
    share?.status === 'awaiting_keys' &&
      t('preparedness.summary.awaitingKeys', { name: ownerName }),
    unreadableCount > 0 && t('preparedness.summary.unreadable', { count: unreadableCount }),
  ];
  return html`${
      options.hasAmounts &&
      html`<dl class="totals">
        ${statistics.map(
          ({ label, value }) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>`
    }
    <p class="muted">
      ${!options.hasFullIdentifiers && t('preparedness.print.masked')}
      ${options.hasAmounts ? missingText : t('preparedness.print.noAmounts')}
    </p>
    ${warnings.map(warning => warning && html`<p class="note warning">${warning}</p>`)}`;
}

/** `deceased` selects the tasks under "After a death". */
export function renderSummaryPage(
  summary: Summary,
  deceased: Person,
  pageContext: PageContext,
  options: PrintOptions,
): string {
  const { items, documents, ownerName } = summary;
  const context = { ...pageContext, ownerName, items, options };
  const { t } = context;
  const renderDocuments = (isWill: boolean) =>
    documents
      .filter(document => (document.payload.label === 'will') === isWill)
      .map(document => renderDocument(document, context));

  return renderPage(context, {
    title: t('preparedness.summary.title', { name: ownerName }),
    subtitle: joinParts([
      t('navigation.pages.PreparednessSummary'),
      t('common.recordCount', { count: items.length }),
    ]),
    body: html`${[
      renderOverview(summary, context),
      renderSection(t('documents.labels.will'), renderDocuments(true)),
      ITEM_KINDS.map(kind =>
        renderSection(
          t(`preparedness.summary.sections.${kind}`),
          renderInstitutions(
            items.filter(item => item.kind === kind),
            context,
          ),
        ),
      ),
      renderSection(t('preparedness.summary.sections.nominees'), renderNominees(items, context)),
      renderSection(t('preparedness.summary.sections.documents'), renderDocuments(false)),
      options.hasGuides &&
        items.length > 0 &&
        renderGuideSections(items, deceased, context, options),
    ]}`,
  });
}
