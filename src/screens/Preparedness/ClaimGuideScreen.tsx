import { useState } from 'react';

import { CardGroup, Chip, ChipRow, ListRow, Notice, Screen, Section, Text } from '../../components';
import type { ClaimRoute } from '../../domain/preparedness/claimGuides';
import {
  findClaimDeadline,
  getClaimStepKey,
  getDefaultClaimRoute,
  getGuideId,
  isAccidentCover,
  listClaimRoutes,
} from '../../domain/preparedness/claimTasks';
import type { VaultItem } from '../../domain/vaultContent';
import { useIsVaultLoading } from '../../hooks/useIsVaultLoading';
import type { RootScreenProps } from '../../navigation/types';
import { useVaultItem } from '../../store/vaultStore';
import { CategoryIcon } from '../Vault/components/CategoryIcon';
import { NomineeSection } from '../Vault/components/ItemBody';
import { ItemPlaceholderScreen } from '../Vault/components/ItemPlaceholderScreen';
import { useDisplayContext } from '../Vault/hooks/useDisplayContext';
import { ClaimStepRow } from './claims/ClaimStepRow';
import {
  getDeadlineText,
  getDisclaimer,
  getGuideTitle,
  getRouteLabel,
  getStepText,
} from './claims/claimText';
import { ContactSection, PapersSection } from './claims/guideSections';
import { useClaimProgress } from './claims/useClaimProgress';

function ClaimGuide({ item, initialRoute }: { item: VaultItem; initialRoute?: ClaimRoute }) {
  const context = useDisplayContext(item.vault_id);
  const { t, language } = context;
  const guideId = getGuideId(item);
  const routes = listClaimRoutes(guideId);
  const [selectedRoute, setSelectedRoute] = useState(initialRoute);
  const claimRoute = routes.find(route => route === selectedRoute) ?? getDefaultClaimRoute(item);
  const { stepIds, counts } = useClaimProgress(item, claimRoute);
  const deadline = findClaimDeadline(item);

  return (
    <Screen title={getGuideTitle(t, item)}>
      <CardGroup>
        <ListRow
          leading={<CategoryIcon item={item} />}
          title={item.payload.title}
          subtitle={item.payload.institution}
        />
      </CardGroup>
      {deadline && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={isAccidentCover(item) ? t('claims.accidentOnly') : undefined}
          message={getDeadlineText(t, deadline)}
        />
      )}
      <ContactSection item={item} context={context} />
      <Section title={t('claims.stepsTitle')} detail={t('claims.progress', counts)}>
        {routes.length > 1 && (
          <ChipRow isWrapped>
            {routes.map(route => (
              <Chip
                key={route}
                label={getRouteLabel(t, guideId, route)}
                isSelected={route === claimRoute}
                onPress={() => setSelectedRoute(route)}
              />
            ))}
          </ChipRow>
        )}
        <CardGroup>
          {stepIds.map(stepId => (
            <ClaimStepRow
              key={stepId}
              stepKey={getClaimStepKey(item, stepId)}
              text={getStepText(t, language, stepId)}
            />
          ))}
        </CardGroup>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('claims.privateTicks')}
        </Text>
      </Section>
      <PapersSection item={item} context={context} claimRoute={claimRoute} />
      {claimRoute === 'nominee' && (
        <>
          <NomineeSection item={item} context={context} />
          <Notice message={t('claims.nomineeMeaning')} />
        </>
      )}
      <Notice tone="neutral" message={getDisclaimer(t, language)} />
    </Screen>
  );
}

export function ClaimGuideScreen({ route }: RootScreenProps<'ClaimGuide'>) {
  const { vaultId, itemId, claimRoute } = route.params;
  const item = useVaultItem(vaultId, itemId);
  const isLoading = useIsVaultLoading(vaultId);
  return item ? (
    <ClaimGuide key={itemId} item={item} initialRoute={claimRoute} />
  ) : (
    <ItemPlaceholderScreen cause={isLoading ? 'loading' : 'unavailable'} />
  );
}
