import { formatClockTime, getHeadsign, getStopName, type Route } from '@transit/core';
import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  getTimeColor,
  Icon,
  IconNote,
  ModalSheet,
  Row,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { StopMarker, TripRowLayout } from '../../vehicles';
import { getLegRoute } from '../display/rideDisplay';
import { getArrivalDisplay } from '../display/rideTarget';
import { useTranslator } from '../display/useTranslator';
import { listAlightingOptions, type LegStop } from '../model/legStops';
import type { RideLeg } from '../model/ride';

interface StopOptionProps {
  legStop: LegStop;
  route: Route;
  isSelected: boolean;
  isLast: boolean;
  onPress: () => void;
}

function StopOption({ legStop, route, isSelected, isLast, onPress }: StopOptionProps): ReactElement {
  const { actionTint } = useTheme().colors;
  const name = getStopName(legStop.stop, useTranslator().language);
  const time = getArrivalDisplay(legStop);
  const clockTime = formatClockTime(time.liveSec);
  return (
    <Touchable
      feedback="highlight"
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${clockTime}`}
      onPress={onPress}
      style={isSelected && { backgroundColor: actionTint }}
    >
      <TripRowLayout
        time={
          <Text weight="semibold" color={getTimeColor(time)} isTabular>
            {clockTime}
          </Text>
        }
        marker={<StopMarker route={route} />}
        upperColor={route.color}
        lowerColor={isLast ? undefined : route.color}
      >
        <Row isSpread>
          <Text variant="destination" weight={isSelected ? 'semibold' : 'regular'} style={styles.name}>
            {name}
          </Text>
          {isSelected && <Icon icon={Check} color="action" />}
        </Row>
      </TripRowLayout>
    </Touchable>
  );
}

function ContinuationRow({ leg }: { leg: RideLeg }): ReactElement {
  const { t, language } = useTranslator();
  const { color } = getLegRoute(leg);
  const headsign = getHeadsign(leg.response.trip, language);
  return (
    <TripRowLayout marker={null} upperColor={color} lowerColor={color}>
      <IconNote icon={Armchair} text={t('ride.picker.continuation', { headsign })} />
    </TripRowLayout>
  );
}

interface StopPickerProps {
  /** The trips of one vehicle, in order. */
  legs: RideLeg[];
  /** The leg whose alighting stop is marked as the current choice. */
  selectedLeg?: RideLeg;
  hint: string;
  onChoose: (leg: RideLeg, stopSequence: number) => void;
  onClose: () => void;
}

export function StopPicker({ legs, selectedLeg, hint, onChoose, onClose }: StopPickerProps): ReactElement {
  const { t } = useTranslator();
  const options = legs.flatMap((leg) =>
    listAlightingOptions(leg).map((legStop, index) => ({
      leg,
      legStop,
      startsContinuation: index === 0 && leg !== legs[0],
    })),
  );
  const isSelected = ({ response }: RideLeg, { stopSequence }: LegStop): boolean =>
    response.trip.id === selectedLeg?.response.trip.id && stopSequence === selectedLeg.alightStopSequence;

  return (
    <ModalSheet title={t('ride.picker.title')} onClose={onClose}>
      <Text color="secondary" style={styles.hint}>
        {options.length > 0 ? hint : t('ride.picker.empty')}
      </Text>
      {options.map(({ leg, legStop, startsContinuation }, index) => (
        <Fragment key={`${leg.response.trip.id} ${legStop.stopSequence}`}>
          {startsContinuation && <ContinuationRow leg={leg} />}
          <StopOption
            legStop={legStop}
            route={getLegRoute(leg)}
            isSelected={isSelected(leg, legStop)}
            isLast={index === options.length - 1}
            onPress={() => onChoose(leg, legStop.stopSequence)}
          />
        </Fragment>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  name: { flexShrink: 1 },
});
