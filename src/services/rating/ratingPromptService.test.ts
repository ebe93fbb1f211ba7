import type { ServerApi } from '../../api/serverApi';
import { SETTLE_DELAY_MS } from '../../domain/reviewTiming';
import { createRatingPromptService, type RatingPromptInputs } from './ratingPromptService';

const CLAIM = { claimed_at: 1, previous_prompt_at: null };
const OWN_RECORDS = { screenContext: 'own_records', hasOpenDialog: false } as const;
const FORM = { screenContext: 'form', hasOpenDialog: false } as const;

function createFixture(overrides: Partial<RatingPromptInputs> = {}) {
  const callOperation = jest.fn<Promise<unknown>, [{ name: string }]>();
  callOperation.mockResolvedValue({ claim: CLAIM });
  const requestReview = jest.fn(() => Promise.resolve());
  const closeController = new AbortController();
  const service = createRatingPromptService({
    api: { callOperation: callOperation as ServerApi['callOperation'] },
    clock: { getTime: () => Date.now(), getMonotonicTime: () => Date.now() },
    lifecycle: { isInForeground: () => true, subscribe: () => () => undefined },
    reviewPrompt: { requestReview },
    closeSignal: closeController.signal,
    isOnline: () => true,
    hasUnresolvedError: () => false,
    isDueLocally: () => true,
    ...overrides,
  });
  service.recordScreenChange(OWN_RECORDS);
  const getOperationNames = () => callOperation.mock.calls.map(([operation]) => operation.name);
  return { service, callOperation, getOperationNames, requestReview, closeController };
}

const waitForSettle = () => jest.advanceTimersByTimeAsync(2 * SETTLE_DELAY_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createRatingPromptService', () => {
  it('prompts after a success, once the screen has settled', async () => {
    const { service, requestReview } = createFixture();

    service.recordSuccess();
    await waitForSettle();

    expect(requestReview).toHaveBeenCalledTimes(1);
  });

  it('prompts when the form that produced the success has closed', async () => {
    const { service, requestReview } = createFixture();
    service.recordScreenChange(FORM);
    service.recordSuccess();
    await waitForSettle();

    service.recordScreenChange(OWN_RECORDS);
    await waitForSettle();

    expect(requestReview).toHaveBeenCalledTimes(1);
  });

  it('makes no claim while the moment is blocked', async () => {
    const { service, getOperationNames } = createFixture();
    service.recordDisruption();

    service.recordSuccess();
    await waitForSettle();

    expect(getOperationNames()).toEqual([]);
  });

  it('does not prompt when the server refuses the claim', async () => {
    const { service, callOperation, requestReview } = createFixture();
    callOperation.mockResolvedValue({ claim: null });

    service.recordSuccess();
    await waitForSettle();

    expect(requestReview).not.toHaveBeenCalled();
  });

  it('releases the claim when a form opens while the claim is in flight', async () => {
    const { service, callOperation, getOperationNames } = createFixture();
    callOperation.mockImplementationOnce(() => {
      service.recordScreenChange(FORM);
      return Promise.resolve({ claim: CLAIM });
    });

    service.recordSuccess();
    await waitForSettle();

    expect(getOperationNames()).toEqual(['claimRatingPrompt', 'releaseRatingPrompt']);
  });

  it('keeps the claim when the native call fails', async () => {
    const { service, getOperationNames, requestReview } = createFixture();
    requestReview.mockRejectedValue(new Error('The store is not installed'));

    service.recordSuccess();
    await waitForSettle();

    expect(getOperationNames()).toEqual(['claimRatingPrompt']);
  });

  it('does not prompt after the app has locked', async () => {
    const { service, requestReview, closeController } = createFixture();
    service.recordSuccess();

    closeController.abort();
    await waitForSettle();

    expect(requestReview).not.toHaveBeenCalled();
  });

  it('makes no claim in a browser', async () => {
    const { service, getOperationNames } = createFixture({ reviewPrompt: null });

    service.recordSuccess();
    await waitForSettle();

    expect(getOperationNames()).toEqual([]);
  });
});
