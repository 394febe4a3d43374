import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../primitives/Text';
import { Badge } from '../status/Badge';
import { formatDelay, TIME_STATE_TONES, type TimeDisplay } from './timeDisplay';

/** A time without live data gets the plain label "scheduled" and no badge. */
export function DelayBadge({ time }: { time: TimeDisplay }): ReactElement {
  const { t } = useTranslation();
  const label = formatDelay(time, t);
  if (time.state === 'scheduled') {
    return (
      <Text variant="detail" color="secondary">
        {label}
      </Text>
    );
  }
  return (
    <Badge
      label={label}
      tone={TIME_STATE_TONES[time.state]}
      icon={time.state === 'cancelled' ? X : undefined}
    />
  );
}
