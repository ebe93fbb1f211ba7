import { dequal } from 'dequal';

import type { ItemPayload } from './items/itemPayload';
import type { ItemContent } from './vaultContent';

export const EMPTY_PAYLOAD: ItemPayload = {
  title: '',
  institution: '',
  identifier: '',
  notes: '',
  nominees: [],
};

export function getItemContent({ kind, category, payload }: ItemContent): ItemContent {
  return { kind, category, payload };
}

export function isSameContent(left: ItemContent, right: ItemContent): boolean {
  return dequal(getItemContent(left), getItemContent(right));
}

export function listChangedKeys(before: ItemPayload, after: ItemPayload): string[] {
  const keys = Object.keys({ ...before, ...after });
  return keys.filter(key => !dequal(before[key], after[key]));
}

/** Returns a payload in which every field outside `keys` is empty. */
export function pickPayloadKeys(payload: ItemPayload, keys: string[]): ItemPayload {
  const entries = Object.entries(payload).filter(([key]) => keys.includes(key));
  return { ...EMPTY_PAYLOAD, ...Object.fromEntries(entries) };
}

/** Stands for an item whose payload cannot be decrypted. */
export function createEmptyContent({ kind, category }: Omit<ItemContent, 'payload'>): ItemContent {
  return { kind, category, payload: EMPTY_PAYLOAD };
}
