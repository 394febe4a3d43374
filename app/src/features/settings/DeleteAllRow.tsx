import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorage } from '../../storage/storageContext';
import { Dialog, ListRow, useShowToast } from '../../ui';

export function DeleteAllRow({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { deleteAll } = useStorage();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteLocalData(): Promise<void> {
    setIsConfirming(false);
    if ((await deleteAll()) !== 'ok') return;
    // `t` is bound to the language setting that has just been deleted.
    showToast({ message: i18n.t('settings.deleteAll.done') });
    onDeleted();
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        title={t('settings.deleteAll.action')}
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={Trash2}
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          isDestructive
          confirmAction={{ label: t('settings.deleteAll.confirm'), onPress: () => void deleteLocalData() }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
