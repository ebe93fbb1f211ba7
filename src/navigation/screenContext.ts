import type { ScreenContext } from '../domain/reviewTiming';

interface FocusedRoute {
  name: string;
  params?: { vaultId?: string; shareId?: string; section?: string };
}

/** Classifies the focused route for the rating prompt. A route that is not listed never allows it. */
export function getScreenContext(
  route: FocusedRoute | undefined,
  owner: { vaultId: string; shareIds: string[] },
): ScreenContext {
  switch (route?.name) {
    case 'Vault':
      return 'own_records';
    case 'ShareDetail':
      return owner.shareIds.includes(route.params?.shareId ?? '')
        ? 'own_records'
        : 'shared_records';
    case 'ItemDetail':
      return route.params?.vaultId === owner.vaultId ? 'own_records' : 'shared_records';
    case 'Family':
      return route.params?.section === 'shared_with_me' ? 'shared_records' : 'own_records';
    case 'SharedVault':
    case 'PreparednessSummary':
    case 'ClaimGuide':
      return 'shared_records';
    case 'ItemEditor':
    case 'ShareEditor':
      return 'form';
    default:
      return 'other';
  }
}
