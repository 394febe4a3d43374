import type { StopResponse } from '@transit/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../api/queryState';
import { useLanguage } from '../../../storage/storageHooks';
import { Sheet, SheetHeader, SheetScrollView, StateView, Text, useIsLargeText } from '../../../ui';
import type { SheetLayout } from '../../map';
import { DepartureList, type DepartureListProps } from './DepartureList';
import { FavouriteButton } from './FavouriteButton';
import { StopDetails, type PlanHandler } from './StopDetails';
import { StopStatusBanner } from './StopStatusBanner';
import { getStopTitle } from './stopTitle';

const SNAP_POINTS = ['30%', '78%', '100%'];

interface StopSheetProps extends Omit<DepartureListProps, 'header' | 'onPlanFromStop'> {
  stopQuery: QueryState<StopResponse>;
  layout: SheetLayout;
  onPlan: PlanHandler;
  onSearch: () => void;
  onClose: () => void;
}

/** With large text the sheet opens fully, and the details and the star scroll away with the list. */
export function StopSheet({
  stopQuery,
  layout,
  onPlan,
  onSearch,
  onClose,
  ...listProps
}: StopSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const stop = stopQuery.data?.stop;
  const names = stop && getStopTitle(stop, language);
  const favouriteButton = stop && <FavouriteButton stop={stop} filter={listProps.filter} />;
  const details = stop && (
    <StopDetails stop={stop} onPlan={onPlan}>
      {isLargeText && favouriteButton}
    </StopDetails>
  );

  return (
    <Sheet
      {...layout.sheetProps}
      snapPoints={SNAP_POINTS}
      index={isLargeText ? 2 : 1}
      onBack={onClose}
      banner={<StopStatusBanner stopId={listProps.stopId} />}
    >
      <SheetHeader
        title={names?.title ?? t('departures.title')}
        actions={!isLargeText && favouriteButton}
        onClose={onClose}
      >
        {names?.subtitle !== undefined && <Text color="secondary">{names.subtitle}</Text>}
      </SheetHeader>
      {!isLargeText && details}
      {stopQuery.status === 'notFound' ? (
        <SheetScrollView>
          <StateView
            icon={MapPinOff}
            title={t('departures.notFound.title')}
            message={t('departures.notFound.message')}
            action={{ label: t('departures.notFound.action'), onPress: onSearch }}
          />
        </SheetScrollView>
      ) : (
        <DepartureList
          key={listProps.stopId}
          {...listProps}
          header={isLargeText && details}
          onPlanFromStop={() => stop && onPlan({ origin: { type: 'stop', stop } })}
        />
      )}
    </Sheet>
  );
}
