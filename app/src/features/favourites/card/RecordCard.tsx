import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { capitalizeText, formatSpokenParts } from '../../../i18n/formatters';
import { truncateLabel } from '../../../storage/label';
import type { LabelledRecord } from '../../../storage/records';
import { ActionMenu, Badge, IconButton, Row, SPACING, Text, Touchable, type MenuAction } from '../../../ui';
import { LabelDialog } from './LabelDialog';
import { SwipeableCard } from './SwipeableCard';
import { useRecordActions, type StoredRecord } from './useRecordActions';

interface RecordCardProps<Item extends LabelledRecord> extends StoredRecord<Item> {
  subtitle: string | undefined;
  filterName?: string;
  /** An icon button before the menu button. */
  headerButton?: ReactNode;
  /** Listed after Rename. */
  extraActions?: MenuAction[];
  onPress: () => void;
  children: ReactNode;
}

/** The frame of a favourite stop or a saved route, with its rename, move and delete commands. */
export function RecordCard<Item extends LabelledRecord>(props: RecordCardProps<Item>): ReactElement {
  const {
    record,
    repository,
    title,
    subtitle,
    filterName,
    headerButton,
    extraActions = [],
    onPress,
    children,
  } = props;
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const { moveActions, deleteAction } = useRecordActions(props);
  const renameAction = {
    icon: Pencil,
    label: t('favourites.actions.rename'),
    onPress: () => setOverlay('rename'),
  };
  const actions = [renameAction, ...extraActions, ...moveActions, deleteAction];

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  function renameRecord(label: string): void {
    if (repository.renameItem(record.id, label) === 'ok') setOverlay(null);
  }

  return (
    <>
      <SwipeableCard action={deleteAction}>
        <Row gap={0} style={styles.header}>
          <Touchable
            aria-label={formatSpokenParts([title, filterName, subtitle])}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={runAccessibilityAction}
            onPress={onPress}
            onLongPress={() => setOverlay('menu')}
            style={styles.heading}
          >
            <Row isWrapping style={styles.names}>
              <Text weight="semibold" style={styles.name}>
                {title}
              </Text>
              {filterName !== undefined && <Badge icon={Funnel} label={filterName} color="secondary" />}
              {subtitle !== undefined && (
                <Text variant="detail" color="secondary" style={styles.name}>
                  {subtitle}
                </Text>
              )}
            </Row>
          </Touchable>
          {headerButton}
          <IconButton
            variant="plain"
            icon={Ellipsis}
            color="secondary"
            label={t('favourites.actions.menu', { label: title })}
            onPress={() => setOverlay('menu')}
          />
        </Row>
        {children}
      </SwipeableCard>
      {overlay === 'menu' && <ActionMenu title={title} actions={actions} onClose={() => setOverlay(null)} />}
      {overlay === 'rename' && (
        <LabelDialog
          title={renameAction.label}
          message={subtitle && capitalizeText(subtitle)}
          initialText={truncateLabel(title)}
          onSubmit={renameRecord}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The header keeps its full touch target above the top padding of the content.
  header: { zIndex: 1, alignItems: 'flex-start', marginBottom: -SPACING.sm },
  heading: {
    flex: 1,
    paddingLeft: SPACING.gutter,
    paddingTop: 14,
    paddingBottom: 10,
    justifyContent: 'flex-start',
  },
  names: { rowGap: 2 },
  name: { flexShrink: 1 },
});
