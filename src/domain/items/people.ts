import { foldText } from '../text';
import type { ItemContent } from '../vaultContent';
import type { FieldOfType } from './fields';
import type { ItemPayload, Nominee, Person } from './itemPayload';

export const OWNER: Person = { name: null };

export function getPeople(payload: ItemPayload, field: FieldOfType<'people'>): Person[] {
  return payload[field.key] ?? (field.isOwnerByDefault ? [OWNER] : []);
}

export function getPersonName(person: Person, ownerName: string): string {
  return person.name ?? ownerName;
}

/** Equal for two spellings of a name that differ only in case, spacing or punctuation. */
export function getPersonKey(person: Person, ownerName: string): string {
  return foldText(getPersonName(person, ownerName));
}

export function listNamedPeople(payload: ItemPayload): Person[] {
  const { holders = [], life_assured = [], insured_members = [], nominees } = payload;
  const nomineePeople = nominees.map(({ name }) => ({ name }));
  return [...holders, ...life_assured, ...insured_members, ...nomineePeople];
}

/** Keeps the first entry for each person. */
export function removeDuplicatePeople<Entry extends Person>(
  people: Entry[],
  ownerName: string,
): Entry[] {
  const peopleByKey = new Map<string, Entry>();
  for (const person of people) {
    const key = getPersonKey(person, ownerName);
    if (!peopleByKey.has(key)) {
      peopleByKey.set(key, person);
    }
  }
  return [...peopleByKey.values()];
}

/** The owner, followed by everyone whom `items` name. */
export function listKnownPeople(items: ItemContent[], ownerName: string): Person[] {
  const namedPeople = items.flatMap(item => listNamedPeople(item.payload));
  return removeDuplicatePeople([OWNER, ...namedPeople], ownerName);
}

/** The nominees of `items` with their details, followed by the other people whom they name. */
export function listNomineeSuggestions(items: ItemContent[], ownerName: string): Nominee[] {
  const nominees = items.flatMap(item => item.payload.nominees);
  const otherPeople = listKnownPeople(items, ownerName).flatMap(({ name }) =>
    name === null ? [] : [{ name, relation: '', share_pct: 0 }],
  );
  return removeDuplicatePeople([...nominees, ...otherPeople], ownerName);
}
