import { claimRatingPromptOperation } from '../../../src/domain/operations/ratingOperations';
import { isRatingPromptDue } from '../../../src/domain/ratingPolicy';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';

/** Applies the rule on the server's clock, in a transaction, so that two devices cannot both ask. */
export const claimRatingPrompt = defineHandler(claimRatingPromptOperation, context => {
  const { users, vaults } = getCollections(context.firestore);
  const userReference = users.doc(context.caller.id);

  return context.firestore.runTransaction(async transaction => {
    const user = (await transaction.get(userReference)).data();
    const vault = (await transaction.get(vaults.doc(context.caller.id))).data();
    if (user === undefined || vault === undefined) {
      return { claim: null };
    }
    const now = context.getTime();
    const isDue = isRatingPromptDue({
      now,
      firstSeenAt: user.first_seen_at,
      lastPromptAt: user.last_rating_prompt_at,
      savedItemCount: vault.item_count,
    });
    if (!isDue) {
      return { claim: null };
    }
    transaction.update(userReference, { last_rating_prompt_at: now });
    return { claim: { claimed_at: now, previous_prompt_at: user.last_rating_prompt_at } };
  });
});
