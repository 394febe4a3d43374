import {
  formatOperatorAttribution,
  type Attribution,
  type FeedStatus,
  type OperatorCredit,
} from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/servicesContext';
import { Badge, IconNote, MODE_ICONS, SPACING, Touchable, useShowToast, type Tone } from '../../ui';
import { ParagraphRow } from './ParagraphRow';

const OPERATOR_ICONS: Partial<Record<string, LucideIcon>> = { nmbs: MODE_ICONS.rail, stib: MODE_ICONS.tram };
const FEED_STATE_TONES = { up: 'positive', partial: 'warning', down: 'neutral' } as const;
const SOURCE_PURPOSES = [
  { id: 'portal', icon: Database },
  { id: 'basemap', icon: MapIcon },
  { id: 'streets', icon: MODE_ICONS.walk },
  { id: 'addresses', icon: House },
  { id: 'stations', icon: Signpost },
] as const;

interface CreditRowProps extends Omit<Attribution, 'id'> {
  icon: LucideIcon;
  title: string;
  badge?: { label: string; tone: Tone };
}

function CreditRow({ icon, title, text, licence, url, badge }: CreditRowProps): ReactElement {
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
      aria-label={[title, badge?.label, text, licenceText].filter(Boolean).join(', ')}
      onPress={openLink}
    >
      <ParagraphRow
        icon={icon}
        title={title}
        text={text}
        textVariant="detail"
        badge={badge && <Badge {...badge} />}
      >
        <IconNote
          icon={ExternalLink}
          text={licenceText}
          color="action"
          weight="semibold"
          style={styles.licence}
        />
      </ParagraphRow>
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
  const { id, displayName, attribution, licence, licenceUrl, feeds } = operator;
  const feedState = isLive && feeds ? getFeedState(feeds) : undefined;
  return (
    <CreditRow
      icon={OPERATOR_ICONS[id] ?? MODE_ICONS.bus}
      title={displayName}
      text={attribution ?? formatOperatorAttribution(displayName, null)}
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
  const purpose = SOURCE_PURPOSES.find((candidate) => candidate.id === id);
  return (
    <CreditRow
      {...attribution}
      icon={purpose?.icon ?? Database}
      title={t(`settings.dataSources.purposes.${purpose?.id ?? 'other'}`)}
    />
  );
}

const styles = StyleSheet.create({ licence: { marginTop: SPACING.xs } });
