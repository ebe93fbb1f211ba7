import type { ItemContent } from '../../domain/vaultContent';
import {
  type DisplayContext,
  type DisplayField,
  listDisplayFields,
} from '../Vault/text/displayFields';

/** A side is undefined where the field is empty. */
export interface FieldDifference {
  key: string;
  label: string;
  left: DisplayField | undefined;
  right: DisplayField | undefined;
}

export function listFieldDifferences(
  leftContent: ItemContent,
  rightContent: ItemContent,
  context: DisplayContext,
): FieldDifference[] {
  const leftFields = listDisplayFields(leftContent, context);
  const rightFields = listDisplayFields(rightContent, context);
  const labelsByKey = new Map(
    [...leftFields, ...rightFields].map(({ key, label }) => [key, label]),
  );
  return [...labelsByKey]
    .map(([key, label]) => ({
      key,
      label,
      left: leftFields.find(field => field.key === key),
      right: rightFields.find(field => field.key === key),
    }))
    .filter(({ left, right }) => left?.text !== right?.text);
}
