import { useState } from 'react';

import { useDependencies } from '../../src/store/appContext';
import { DevButton, DevButtonRow, DevSection, DevText } from '../controls/controlParts';
import {
  advanceAccountClockOperation,
  PLAN_SCENARIOS,
  setPlanScenarioOperation,
} from './accountScenarioOperations';
import { devStoreClient, STORE_BEHAVIORS } from './fakeStoreClient';

const CLOCK_STEP_DAY_COUNTS = [1, 7, 30, 90];

export function BillingControls() {
  const { api } = useDependencies();
  const [resultText, setResultText] = useState('These act on the signed-in account.');
  const [storeBehavior, setStoreBehavior] = useState(devStoreClient.behavior);

  function reportResult(request: Promise<unknown>, successText: string) {
    request.then(
      () => setResultText(successText),
      (error: unknown) => setResultText(String(error)),
    );
  }

  return (
    <>
      <DevSection title="Plan and clock">
        <DevButtonRow>
          {PLAN_SCENARIOS.map(scenario => (
            <DevButton
              key={scenario}
              label={scenario}
              onPress={() =>
                reportResult(
                  api.callOperation(setPlanScenarioOperation, { scenario }),
                  `The plan is now: ${scenario}.`,
                )
              }
            />
          ))}
        </DevButtonRow>
        <DevButtonRow>
          {CLOCK_STEP_DAY_COUNTS.map(dayCount => (
            <DevButton
              key={dayCount}
              label={`+${dayCount} d`}
              onPress={() =>
                reportResult(
                  api.callOperation(advanceAccountClockOperation, { day_count: dayCount }),
                  `The account's clock moved ${dayCount} d forward.`,
                )
              }
            />
          ))}
        </DevButtonRow>
        <DevText>{resultText}</DevText>
      </DevSection>
      <DevSection title={`Store: ${storeBehavior}`}>
        <DevButtonRow>
          {STORE_BEHAVIORS.map(behavior => (
            <DevButton
              key={behavior}
              label={behavior}
              onPress={() => {
                devStoreClient.behavior = behavior;
                setStoreBehavior(behavior);
              }}
            />
          ))}
        </DevButtonRow>
      </DevSection>
    </>
  );
}
