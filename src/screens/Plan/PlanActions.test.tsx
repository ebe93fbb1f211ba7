import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStoreClient } from '../../../dev/billing/fakeStoreClient';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { AppError } from '../../domain/errors';
import { OfflineContext } from '../../hooks/useIsOffline';
import { createBillingService } from '../../services/billing/createBillingService';
import type { BillingOptions } from '../../store/billingStore';
import { PrimaryPlanAction, SecondaryPlanActions } from './PlanActions';
import { usePlanRequest } from './usePlanRequest';

function PlanActions({ options }: { options: BillingOptions }) {
  const request = usePlanRequest(jest.fn());
  return (
    <>
      <SecondaryPlanActions options={options} request={request} />
      <PrimaryPlanAction options={options} request={request} />
    </>
  );
}

function renderActions({ isOffline = false, hasStore = true } = {}) {
  const storeClient = createFakeStoreClient();
  const callOperation = jest.fn().mockRejectedValue(new AppError('purchase_refused', 'Refused'));
  const billing = createBillingService({ callOperation }, storeClient);
  const options: BillingOptions = {
    status: { plan: 'free', trial_ends_at: null, expires_at: null, can_start_trial: true },
    offer: hasStore ? { priceText: '₹999', period: 'year' } : null,
    loadError: null,
    reloadOptions: jest.fn(),
  };
  renderWithProviders(
    <OfflineContext value={isOffline}>
      <PlanActions options={options} />
    </OfflineContext>,
    { session: { billing } },
  );
  return storeClient;
}

describe('PlanActions', () => {
  it('says before the trial starts that a build without a store sells no subscription', () => {
    renderActions({ hasStore: false });
    expect(screen.getByText(/can’t be bought.*After the trial/)).toBeOnTheScreen();
  });

  it('says that purchases need a connection', () => {
    renderActions({ isOffline: true });
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('shows a refused purchase', async () => {
    renderActions();
    fireEvent.press(screen.getByText('Subscribe for ₹999 a year'));
    expect(await screen.findByText(/didn’t confirm this purchase/)).toBeOnTheScreen();
  });

  it('shows an unreachable store', async () => {
    renderActions().behavior = 'unreachable';
    fireEvent.press(screen.getByText('Subscribe for ₹999 a year'));
    expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    renderActions();
    fireEvent.press(screen.getByText('Restore purchase'));
    expect(await screen.findByText(/no current subscription to restore/)).toBeOnTheScreen();
  });
});
