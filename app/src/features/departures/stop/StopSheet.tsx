import type { StopResponse } from '@transit/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../api/queryState';
import { Sheet, SheetHeader, SheetScrollView, StateView } from '../../../ui';
import type { SheetLayout } from '../../map';
import { DepartureList, type DepartureListProps } from './DepartureList';
import { StopHeader, type PlanHandler } from './StopHeader';

const SNAP_POINTS = ['30%', '72%', '100%'];

interface StopSheetProps extends Omit<DepartureListProps, 'onPlanFromStop'> {
  stopQuery: QueryState<StopResponse>;
  layout: SheetLayout;
  onPlan: PlanHandler;
  onSearch: () => void;
  onClose: () => void;
}

export function StopSheet({
  stopQuery,
  layout,
  onPlan,
  onSearch,
  onClose,
  ...listProps
}: StopSheetProps): ReactElement {
  const { t } = useTranslation();
  const stop = stopQuery.data?.stop;
  return (
    <Sheet {...layout.sheetProps} snapPoints={SNAP_POINTS} index={1} onBack={onClose}>
      {stop ? (
        <StopHeader stop={stop} filter={listProps.filter} onPlan={onPlan} onClose={onClose} />
      ) : (
        <SheetHeader title={t('departures.title')} onClose={onClose} />
      )}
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
          onPlanFromStop={() => stop && onPlan({ origin: { type: 'stop', stop } })}
        />
      )}
    </Sheet>
  );
}
