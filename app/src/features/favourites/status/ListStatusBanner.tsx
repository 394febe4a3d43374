import { useStore } from '@nanostores/react';
import type { ReactElement } from 'react';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { BOTTOM_BANNER_PROPS, LiveDataBanner } from '../../../ui';
import { useCardStatusStore } from './cardStatusContext';
import { getListStatus } from './listStatus';

/** Says for all visible cards why their times are not live, so that no card changes its height. */
export function ListStatusBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { formatDayAndTime } = useFormatters();
  const nowSec = useNowSec();
  const cards = Object.values(useStore(useCardStatusStore())).filter((card) => card !== undefined);
  const { asOfSec, ...listStatus } = getListStatus(cards);
  const asOf = asOfSec === undefined ? undefined : formatDayAndTime(asOfSec, nowSec);
  return <LiveDataBanner {...BOTTOM_BANNER_PROPS} {...listStatus} asOf={asOf} onRetry={onRetry} />;
}
