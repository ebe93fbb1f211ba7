import type { ItemContent } from '../../../domain/vaultContent';
import { type DisplayField, listDisplayFields } from '../text/displayFields';
import { useDisplayContext } from './useDisplayContext';

export function useDisplayFields(content: ItemContent, vaultId: string): DisplayField[] {
  return listDisplayFields(content, useDisplayContext(vaultId));
}
