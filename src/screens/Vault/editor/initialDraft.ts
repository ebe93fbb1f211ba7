import type { TFunction } from 'i18next';

import { getCategoryDefinition } from '../../../domain/items/categories';
import {
  type EntitlementTemplate,
  findEntitlementTemplate,
} from '../../../domain/items/entitlementTemplates';
import { createInitialContent, createFormValues } from '../../../domain/items/form/formValues';
import type { ItemDraft } from '../../../domain/items/form/itemDraft';
import type { ItemPayload, Person } from '../../../domain/items/itemPayload';
import type { Language } from '../../../domain/language';
import type { ItemCategory, ItemKind } from '../../../domain/records';
import type { VaultItem } from '../../../domain/vaultContent';

export interface NewItemParams {
  kind: ItemKind;
  category: ItemCategory;
  /** An entitlement template, or the subtype of an `other` asset. */
  template?: string;
  /** An item whose holders the new item starts with. */
  holderItemId?: string;
}

function createTemplatePayload(
  t: TFunction,
  { id, benefitPaise }: EntitlementTemplate,
): Partial<ItemPayload> {
  return {
    subtype: id,
    title: t(`categories.templates.${id}.title`),
    // Schemes that run through the member's own bank have no provider to prefill.
    institution: t(`categories.templates.${id}.provider`, { defaultValue: '' }),
    claim_process: `${t(`categories.templates.${id}.claimProcess`)}\n${t('categories.templateCaveat')}`,
    benefit_inr: benefitPaise ?? undefined,
  };
}

export function createNewItemDraft(
  t: TFunction,
  language: Language,
  { kind, category, template }: NewItemParams,
  holders: Person[] | undefined,
): ItemDraft {
  const definition = getCategoryDefinition({ kind, category, payload: { subtype: template } });
  const content = createInitialContent(definition.id);
  const entitlementTemplate = kind === 'entitlement' && findEntitlementTemplate(template);
  const payload = {
    ...content.payload,
    holders,
    ...(entitlementTemplate && createTemplatePayload(t, entitlementTemplate)),
  };
  return {
    base_version: 0,
    base_kind: null,
    base_payload: content.payload,
    values: createFormValues({ ...content, payload }, language),
  };
}

export function createEditDraft(item: VaultItem, language: Language): ItemDraft {
  return {
    base_version: item.version,
    base_kind: item.kind,
    base_payload: item.payload,
    values: createFormValues(item, language),
  };
}
