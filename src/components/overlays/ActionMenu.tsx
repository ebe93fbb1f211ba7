import { useRef } from 'react';

import type { IconName } from '../basic/Icon';
import { CardGroup } from '../lists/Card';
import { ListRow } from '../lists/ListRow';
import { BottomSheet } from './BottomSheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** Runs the chosen action after the sheet is gone, so the action may open a dialog or a picker. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const selectedActionRef = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction) {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={runSelectedAction}>
      <CardGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </CardGroup>
    </BottomSheet>
  );
}
