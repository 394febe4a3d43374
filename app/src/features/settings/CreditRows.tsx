import {
  formatModificationNotice,
  formatOperatorAttribution,
  type Attribution,
  type FeedStatus,
  type OperatorCredit,
} from '@transit/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSpokenParts } from '../../i18n/formatters';
import { useServices } from '../../services/servicesContext';
import {
  Badge,
  IconNote,
  Row,
  SPACING,
  Text,
  Touchable,
  useIsNarrowScreen,
  useShowToast,
  type Tone,
} from '../../ui';

const FEED_STATE_TONES = { up: 'positive', partial: 'warning', down: 'neutral' } as const;
const SOURCE_PURPOSES = ['portal', 'basemap', 'streets', 'addresses', 'stations'] as const;
/** A line would otherwise break at a hyphen inside the date. */
const SPACE_BEFORE_DATE_PATTERN = / (?=\d{4}-)/;

interface CreditRowProps extends Omit<Attribution, 'id'> {
  title: string;
  badge?: { label: string; tone: Tone };
}

function CreditRow({ title, text, licence, url, badge }: CreditRowProps): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const showToast = useShowToast();
  const licenceText = t('settings.dataSources.licence', { licence });

  function openLink(): void {
    openUrl(url).catch(() =>
      showToast({ message: t('settings.dataSources.linkFailed', { url }), isError: true }),
    );
  }

  return (
    <Touchable
      role="link"
      feedback="highlight"
      aria-label={formatSpokenParts([title, badge?.label, text, licenceText])}
      onPress={openLink}
      style={styles.row}
    >
      <Row isWrapping isSpread>
        <Text variant="destination" style={styles.title}>
          {title}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      <Text variant="detail" color="secondary">
        {text}
      </Text>
      <IconNote icon={ExternalLink} text={licenceText} color="action" weight="medium" />
    </Touchable>
  );
}

function getFeedState(feeds: readonly FeedStatus[]): keyof typeof FEED_STATE_TONES {
  const upCount = feeds.filter(({ status }) => status === 'up').length;
  if (upCount === 0) return 'down';
  return upCount === feeds.length ? 'up' : 'partial';
}

interface OperatorRowProps {
  /** Has no `attribution` and `feeds` before the first response. */
  operator: OperatorCredit & { attribution?: string; feeds?: readonly FeedStatus[] };
  /** False when `operator` is a saved copy, whose feed status may be days old. */
  isLive: boolean;
}

export function OperatorRow({ operator, isLive }: OperatorRowProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, licence, licenceUrl, feeds } = operator;
  const attribution = operator.attribution ?? formatOperatorAttribution(displayName, null);
  // The page states the notice once for all operators, in the rider's language.
  const source = attribution.replace(formatModificationNotice(displayName), '');
  const isNarrow = useIsNarrowScreen();
  const feedState = isLive && feeds ? getFeedState(feeds) : undefined;
  return (
    <CreditRow
      title={displayName}
      text={isNarrow ? source.replace(SPACE_BEFORE_DATE_PATTERN, '\n') : source}
      licence={licence}
      url={licenceUrl}
      badge={
        feedState && {
          label: t(`settings.dataSources.feeds.${feedState}`),
          tone: FEED_STATE_TONES[feedState],
        }
      }
    />
  );
}

export function SourceRow({ source: { id, ...attribution } }: { source: Attribution }): ReactElement {
  const { t } = useTranslation();
  // A newer backend can credit a source that this version of the app does not know.
  const purpose = SOURCE_PURPOSES.find((candidate) => candidate === id) ?? 'other';
  return <CreditRow {...attribution} title={t(`settings.dataSources.purposes.${purpose}`)} />;
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  title: { flexShrink: 1 },
});
