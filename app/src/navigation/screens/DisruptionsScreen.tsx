import type { ReactElement } from 'react';
import { AlertsView } from '../../features/alerts';
import { useAppNavigation } from '../routes/useAppNavigation';

export function DisruptionsScreen(): ReactElement {
  const { openSearch, showOnMap } = useAppNavigation();
  return (
    <AlertsView
      onShowOnMap={(data) => showOnMap({ type: 'alert', ...data })}
      onAddFavourite={() => openSearch('favourite')}
    />
  );
}
