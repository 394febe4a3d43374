import type { DeparturesResponse } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FavouriteStop } from '../../../storage/records';
import { useStorage } from '../../../storage/storageContext';
import { Button, ModalSheet, SPACING, Text } from '../../../ui';
import { FilterChips } from '../../departures';

interface FilterSheetProps {
  favourite: FavouriteStop;
  response: DeparturesResponse;
  onClose: () => void;
}

export function FilterSheet({ favourite, response, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { favourites } = useStorage();
  return (
    <ModalSheet title={t('favourites.stop.filter')} onClose={onClose}>
      <Text color="secondary" style={styles.note}>
        {t('favourites.stop.filterNote')}
      </Text>
      <FilterChips
        response={response}
        filter={favourite.filter}
        onChange={(filter) => favourites.setFilter(favourite.id, filter)}
      />
      <Button label={t('general.done')} onPress={onClose} style={styles.button} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  button: { marginHorizontal: SPACING.gutter, marginTop: SPACING.gutter },
});
