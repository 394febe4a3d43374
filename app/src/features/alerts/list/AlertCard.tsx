import isDeepEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSpokenParts } from '../../../i18n/formatters';
import { useLanguage } from '../../../storage/storageHooks';
import {
  Card,
  formatLineList,
  IconNote,
  LineBadgeList,
  listDistinctLines,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { AlertBadges } from '../content/AlertBadges';
import { canShowOnMap, listStopGroups, type AlertData } from '../display/alertData';
import { getAlertText } from '../display/alertText';

export const ALERT_CARD_HEIGHT = 184;

const MAX_LINE_COUNT = 5;
const MAX_STOP_COUNT = 2;
/** More than a card shows. It limits what a screen reader says before the stops and the period. */
const MAX_EXCERPT_LENGTH = 240;

interface AlertCardProps {
  data: AlertData;
  period: string;
  /** Must keep its identity, or every card renders again with its list. */
  onPress: (data: AlertData) => void;
}

function formatStopSummary(stopNames: string[], t: TFunction): string {
  const names = stopNames.slice(0, MAX_STOP_COUNT).join(', ');
  const count = stopNames.length - MAX_STOP_COUNT;
  return count > 0 ? t('alerts.namesAndMore', { names, count }) : names;
}

function formatExcerpt(description: string): string {
  const text = description.replace(/\s*\n\s*/g, ' ');
  const endIndex = text.indexOf(' ', MAX_EXCERPT_LENGTH);
  return endIndex === -1 ? text : `${text.slice(0, endIndex)}…`;
}

export const AlertCard = memo(function AlertCard({ data, period, onPress }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const maxTextLineCount = useIsLargeText() ? 6 : 3;
  const { title, description, effect, operatorNames, languageLabel } = getAlertText(data.alert, language, t);
  const lines = listDistinctLines(data.routes);
  const stopNames = listStopGroups(data.stops, language).map(({ name }) => name);
  const action = canShowOnMap(data)
    ? { icon: MapPin, text: t('alerts.showOnMap') }
    : { icon: Info, text: t('alerts.showDetail') };

  const lineList = { routes: lines.slice(0, MAX_LINE_COUNT), omittedCount: lines.length - MAX_LINE_COUNT };
  const stopSummary = formatStopSummary(stopNames, t);
  const excerpt = formatExcerpt(description);
  const label = formatSpokenParts([
    title,
    effect,
    languageLabel,
    operatorNames,
    formatLineList(lineList),
    excerpt,
    stopSummary,
    period,
    action.text,
  ]);

  return (
    <Card>
      <Touchable feedback="highlight" aria-label={label} onPress={() => onPress(data)} style={styles.card}>
        <Text variant="destination" numberOfLines={maxTextLineCount}>
          {title}
        </Text>
        <AlertBadges alert={data.alert}>
          <LineBadgeList {...lineList} />
        </AlertBadges>
        {excerpt !== '' && (
          <Text color="secondary" numberOfLines={maxTextLineCount}>
            {excerpt}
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
