import type { VaultSession } from '../session/vaultSession';

/** Needs a connection. Resolves once the session's account snapshot shows `displayName`. */
export async function updateDisplayName(
  { context, sync }: VaultSession,
  displayName: string,
): Promise<void> {
  await context.dependencies.api.updateDisplayName(context.userId, displayName);
  await sync.syncNow();
}
