import isDeepEqual from 'fast-deep-equal';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  Card,
  IconNote,
  listDistinctLines,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { AlertBadges } from '../content/AlertBadges';
import { AlertLines } from '../content/AlertLines';
import { canShowOnMap, listStopGroups, type AlertData } from '../display/alertData';
import { getAlertText } from '../display/alertText';

export const ALERT_CARD_HEIGHT = 184;

const MAX_LINE_COUNT = 5;
const MAX_STOP_COUNT = 2;

interface AlertCardProps {
  data: AlertData;
  period: string;
  /** Must keep its identity, or every card renders again with its list. */
  onPress: (data: AlertData) => void;
}

export const AlertCard = memo(function AlertCard({ data, period, onPress }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLineName } = useFormatters();
  const language = useLanguage();
  const maxTextLineCount = useIsLargeText() ? 6 : 3;
  const { title, description, effect, operatorNames, languageLabel } = getAlertText(data.alert, language, t);
  const lines = listDistinctLines(data.routes);
  const stopNames = listStopGroups(data.stops, language).map(({ name }) => name);
  const action = canShowOnMap(data)
    ? { icon: MapPin, text: t('alerts.showOnMap') }
    : { icon: Info, text: t('alerts.showDetail') };

  function formatNames(names: string[], maxCount: number): string {
    const listedNames = names.slice(0, maxCount).join(', ');
    const count = names.length - maxCount;
    return count > 0 ? t('alerts.namesAndMore', { names: listedNames, count }) : listedNames;
  }

  const stopSummary = formatNames(stopNames, MAX_STOP_COUNT);
  const lineSummary = formatNames(lines.map(formatLineName), MAX_LINE_COUNT);
  const spokenParts = [title, effect, operatorNames, lineSummary, stopSummary, period, languageLabel];

  return (
    <Card>
      <Touchable
        feedback="highlight"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint={action.text}
        onPress={() => onPress(data)}
        style={styles.card}
      >
        <Text variant="destination" numberOfLines={maxTextLineCount}>
          {title}
        </Text>
        <AlertBadges alert={data.alert}>
          <AlertLines lines={lines} maxCount={MAX_LINE_COUNT} />
        </AlertBadges>
        {description !== '' && (
          <Text color="secondary" numberOfLines={maxTextLineCount}>
            {description.replace(/\s*\n\s*/g, ' ')}
          </Text>
        )}
        {stopNames.length > 0 && <IconNote icon={CircleDot} text={stopSummary} />}
        <Row gap={SPACING.md} isWrapping>
          <IconNote icon={Calendar} text={period} />
          <IconNote {...action} color="action" weight="semibold" style={styles.action} />
        </Row>
      </Touchable>
    </Card>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: 14 },
  action: { marginLeft: 'auto' },
});
