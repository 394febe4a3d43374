import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useStore } from '@nanostores/react';
import { useTranslation } from 'react-i18next';
import type { LabelledList } from '../../../storage/labelledList';
import type { LabelledRecord } from '../../../storage/records';
import { useShowToast, type MenuAction } from '../../../ui';
import { useShowAddResult } from './useShowAddResult';

export interface StoredRecord<Item extends LabelledRecord> {
  record: Item;
  repository: Omit<LabelledList<unknown, Item>, 'insertItem' | 'updateItem'>;
  /** The name on screen, which for a default label follows the rider's language. */
  title: string;
}

export function useRecordActions<Item extends LabelledRecord>({
  record,
  repository,
  title,
}: StoredRecord<Item>): { moveActions: MenuAction[]; deleteAction: MenuAction } {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showAddResult = useShowAddResult();
  const lastIndex = useStore(repository.items).length - 1;
  const { id, sortIndex } = record;

  function restoreRecord(): void {
    const result = repository.restoreItem(record);
    if (result !== 'ok') showAddResult(result, title);
  }

  function deleteRecord(): void {
    if (repository.removeItem(id) !== 'ok') return;
    showToast({
      message: t('favourites.deleted', { label: title }),
      action: { label: t('general.undo'), onPress: restoreRecord },
    });
  }

  const moves = [
    { name: 'moveToTop', icon: ArrowUpToLine, targetIndex: 0, isOffered: sortIndex > 1 },
    { name: 'moveUp', icon: ArrowUp, targetIndex: sortIndex - 1, isOffered: sortIndex > 0 },
    { name: 'moveDown', icon: ArrowDown, targetIndex: sortIndex + 1, isOffered: sortIndex < lastIndex },
  ] as const;

  return {
    moveActions: moves
      .filter(({ isOffered }) => isOffered)
      .map(({ name, icon, targetIndex }) => ({
        icon,
        label: t(`favourites.actions.${name}`),
        onPress: () => repository.moveItem(id, targetIndex),
      })),
    deleteAction: {
      icon: Trash2,
      label: t('favourites.actions.delete'),
      isDestructive: true,
      onPress: deleteRecord,
    },
  };
}
