import { showToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultActions } from '../../store/vaultStore';

/** The two ways to settle a failed mutation. Each one shows its toast, then calls `onSettled`. */
export function useMutationSettlement(
  mutationId: string,
  toasts: { retry: string; discard: string },
  onSettled: () => void,
) {
  const { retryMutation, discardMutation } = useVaultActions();
  return useAsyncAction(async (choice: keyof typeof toasts) => {
    await (choice === 'retry' ? retryMutation(mutationId) : discardMutation(mutationId));
    showToast(toasts[choice]);
    onSettled();
  });
}
