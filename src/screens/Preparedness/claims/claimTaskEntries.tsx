import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, Tag } from '../../../components';
import type { Person } from '../../../domain/items/itemPayload';
import { isNomineeMissing } from '../../../domain/items/nominees';
import { getPersonName } from '../../../domain/items/people';
import { FIRST_STEP_IDS } from '../../../domain/preparedness/claimGuides';
import {
  type ClaimTask,
  getGuideId,
  isAccidentCover,
  listClaimTasks,
} from '../../../domain/preparedness/claimTasks';
import { useLanguage } from '../../../store/preferencesStore';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import { createBlockEntry, createGroupEntries, type ListEntry } from '../listEntries';
import type { Summary } from '../summary/useSummary';
import { ClaimStepRow } from './ClaimStepRow';
import { getDeadlineText, getDisclaimer, getRouteLabel } from './claimText';
import { PortalSection } from './PortalSection';
import { useClaimProgress } from './useClaimProgress';

function ClaimTaskRow({ task: { item, route, deadline } }: { task: ClaimTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts } = useClaimProgress(item, route);
  const isCompleted = counts.completedCount === counts.stepCount;
  const tags = [
    isAccidentCover(item) && <Tag key="accident" tone="neutral" label={t('claims.accidentOnly')} />,
    (route === 'survivor' || (route === 'no_nominee' && isNomineeMissing(item))) && (
      <Tag key="route" tone="neutral" label={getRouteLabel(t, getGuideId(item), route)} />
    ),
    counts.completedCount > 0 && (
      <Tag
        key="progress"
        tone={isCompleted ? 'success' : 'info'}
        icon={isCompleted ? 'check' : undefined}
        label={t('claims.progress', counts)}
      />
    ),
  ].filter(Boolean);

  return (
    <ListRow
      icon="clock-alert-outline"
      tone="property"
      leading={deadline ? undefined : <CategoryIcon item={item} />}
      title={item.payload.title}
      subtitle={deadline ? getDeadlineText(t, deadline) : item.payload.institution}
      tags={tags.length > 0 && tags}
      onPress={() =>
        navigation.navigate('ClaimGuide', {
          vaultId: item.vault_id,
          itemId: item.id,
          claimRoute: route,
        })
      }
    />
  );
}

function TaskListFooter() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <PortalSection />
      <Notice tone="neutral" message={getDisclaimer(t, language)} />
    </>
  );
}

function createTaskRow(task: ClaimTask): ListEntry {
  return { key: `task/${task.item.id}`, type: 'task', element: <ClaimTaskRow task={task} /> };
}

export function createClaimTaskEntries(
  t: TFunction,
  { vaultId, items, ownerName }: Summary,
  deceased: Person,
): ListEntry[] {
  const tasks = listClaimTasks(items, deceased, ownerName);
  const firstSteps = FIRST_STEP_IDS.map(stepId => {
    const key = `${vaultId}/${deceased.name ?? ''}/${stepId}`;
    const text = t(`claims.firstSteps.${stepId}`);
    return { key, type: 'step', element: <ClaimStepRow stepKey={key} text={text} /> };
  });
  const emptyMessage = t('claims.afterDeath.empty', { name: getPersonName(deceased, ownerName) });

  return [
    ...createGroupEntries(
      { key: 'first', title: t('claims.afterDeath.first'), detail: t('claims.privateTicks') },
      firstSteps,
    ),
    ...createGroupEntries(
      { key: 'urgent', title: t('claims.afterDeath.urgent') },
      tasks.filter(task => task.deadline).map(createTaskRow),
    ),
    ...createGroupEntries(
      { key: 'later', title: t('claims.afterDeath.later') },
      tasks.filter(task => !task.deadline).map(createTaskRow),
    ),
    ...(tasks.length === 0
      ? [createBlockEntry('no_tasks', <Notice message={emptyMessage} />)]
      : []),
    createBlockEntry('task_footer', <TaskListFooter />),
  ];
}
