import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from '../controls/ListRow';
import type { Action } from '../primitives/Touchable';
import { ModalSheet } from './ModalSheet';

export interface MenuAction extends Action {
  icon: LucideIcon;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called before the chosen action runs. */
  onClose: () => void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <ModalSheet title={title} onClose={onClose}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          isDestructive={isDestructive}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </ModalSheet>
  );
}
