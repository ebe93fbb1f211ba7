import type { TFunction } from 'i18next';

import type { ItemPayload } from '../../../domain/items/itemPayload';
import { computeVaultTotals } from '../../../domain/items/totals';
import type { NomineeGroup } from '../../../domain/preparedness/summaryGroups';
import type { VaultItem } from '../../../domain/vaultContent';
import { formatNomineeShare } from '../../Vault/text/nomineeText';

type AmountFormatter = (paise: number) => string;

export function listTotals(
  t: TFunction,
  { items, ownerName }: { items: VaultItem[]; ownerName: string },
  formatPaise: AmountFormatter,
) {
  const { estimatedValue, debt, ownerLifeCover } = computeVaultTotals(items, ownerName);
  const missingCount =
    estimatedValue.missingCount + debt.missingCount + ownerLifeCover.missingCount;
  return {
    statistics: [
      { label: t('preparedness.summary.owns'), value: formatPaise(estimatedValue.paise) },
      { label: t('preparedness.summary.owes'), value: formatPaise(debt.paise) },
      { label: t('vault.totals.lifeCover'), value: formatPaise(ownerLifeCover.paise) },
    ],
    missingText: missingCount > 0 ? t('vault.totals.missing', { count: missingCount }) : null,
  };
}

/** One text for each nominee, such as "Arjun Sharma 60%". */
export function listNomineeShares(t: TFunction, payload: ItemPayload): string[] {
  return payload.nominees.map(
    ({ name, share_pct }, index) =>
      `${name}\u00a0${formatNomineeShare(t, share_pct, index, payload.is_successive_nomination)}`,
  );
}

export function listNomineeTotals(
  t: TFunction,
  { assetPaise, lifeCoverPaise }: NomineeGroup,
  formatPaise: AmountFormatter,
): string[] {
  return [
    assetPaise > 0 && t('preparedness.nominees.assets', { amount: formatPaise(assetPaise) }),
    lifeCoverPaise > 0 &&
      t('preparedness.nominees.lifeCover', { amount: formatPaise(lifeCoverPaise) }),
  ].filter(text => text !== false);
}

/** Says whose death the nomination depends on. Null if it is the owner's alone. */
export function getNominationCondition(t: TFunction, payload: ItemPayload): string | null {
  const { life_assured = [], holders = [] } = payload;
  const insuredName = life_assured[0]?.name;
  if (insuredName) {
    return t('preparedness.nominees.onLifeOf', { name: insuredName });
  }
  if (holders.length > 1) {
    return t('preparedness.nominees.afterJointHolders');
  }
  const holderName = holders[0]?.name;
  return holderName ? t('preparedness.nominees.heldBy', { name: holderName }) : null;
}
