import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JourneyEndpoint } from '../../../storage/records';
import {
  Card,
  Divider,
  Icon,
  IconButton,
  InlineText,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { useGetEndpointName } from '../../search';
import type { Journey, JourneyForm } from './journeyForm';

interface EndpointFieldsProps {
  form: JourneyForm;
  onEdit: (field: keyof Journey) => void;
}

const FIELD_ICONS = {
  origin: { icon: CircleDot, color: 'action' },
  destination: { icon: MapPin, color: 'text' },
} as const;
const ICON_SIZE = 20;
const SWAP_COLUMN_WIDTH = SIZE.touchTarget + SPACING.md;

/** Most towns have a street named Markt or Rue de la Gare. */
function getMunicipalitySuffix(endpoint: JourneyEndpoint | undefined): string {
  if (endpoint?.type !== 'address' || endpoint.municipality === null) return '';
  return endpoint.municipality === endpoint.name ? '' : `, ${endpoint.municipality}`;
}

function EndpointField({
  form,
  field,
  onEdit,
}: EndpointFieldsProps & { field: keyof Journey }): ReactElement {
  const { t } = useTranslation();
  const getEndpointName = useGetEndpointName();
  const isLargeText = useIsLargeText();
  const endpoint = form[field];
  const name = endpoint ? getEndpointName(endpoint) : t(`search.placeholders.${field}`);
  const suffix = getMunicipalitySuffix(endpoint);
  return (
    <Touchable
      feedback="highlight"
      aria-label={endpoint ? t(`planner.form.${field}`, { name: name + suffix }) : name}
      onPress={() => onEdit(field)}
    >
      <Row gap={SPACING.md} style={styles.field}>
        <Icon {...FIELD_ICONS[field]} size={ICON_SIZE} />
        <Text
          variant={isLargeText ? 'body' : 'destination'}
          weight="medium"
          color={endpoint ? 'text' : 'secondary'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
          <InlineText color="secondary" weight="regular">
            {suffix}
          </InlineText>
        </Text>
      </Row>
    </Touchable>
  );
}

export function EndpointFields({
  onSwap,
  ...fieldProps
}: EndpointFieldsProps & { onSwap: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <EndpointField field="origin" {...fieldProps} />
      <View style={styles.divider}>
        <Divider inset={SPACING.gutter + ICON_SIZE + SPACING.md} />
      </View>
      <EndpointField field="destination" {...fieldProps} />
      <IconButton icon={ArrowUpDown} label={t('planner.form.swap')} onPress={onSwap} style={styles.swap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  field: {
    minHeight: 50,
    paddingLeft: SPACING.gutter,
    paddingRight: SWAP_COLUMN_WIDTH,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  divider: { marginRight: SWAP_COLUMN_WIDTH },
  swap: { position: 'absolute', right: 6 },
});
