import { releaseRatingPromptOperation } from '../../../src/domain/operations/ratingOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';

/** Undoes a claim whose prompt was not attempted. It leaves any later claim as it is. */
export const releaseRatingPrompt = defineHandler(releaseRatingPromptOperation, (context, claim) => {
  const userReference = getCollections(context.firestore).users.doc(context.caller.id);
  return context.firestore.runTransaction(async transaction => {
    const user = (await transaction.get(userReference)).data();
    if (user?.last_rating_prompt_at === claim.claimed_at) {
      transaction.update(userReference, { last_rating_prompt_at: claim.previous_prompt_at });
    }
    return null;
  });
});
