import type { ItineraryResponse, TripResponse } from '@transit/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JourneyEndpoint } from '../../../storage/records';
import { Button } from '../../../ui';
import { useActiveRide } from '../control/rideContext';
import { getLeg, type RideLeg } from '../model/ride';
import {
  createItineraryPlan,
  createVehicleLeg,
  createVehiclePlan,
  listVehicleLegs,
} from '../model/ridePlans';
import { StopPicker } from './StopPicker';
import { useRideStart } from './useRideStart';

interface FollowRideButtonProps {
  response: TripResponse;
  /** The stop from whose departures the rider opened the trip. */
  boardStopSequence: number | undefined;
  onShowRide: () => void;
}

export function FollowRideButton({
  response,
  boardStopSequence,
  onShowRide,
}: FollowRideButtonProps): ReactElement {
  const { t } = useTranslation();
  const ride = useActiveRide();
  const { requestStart, dialog } = useRideStart(onShowRide);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const legs = listVehicleLegs(createVehicleLeg(response, boardStopSequence));

  function chooseStop(leg: RideLeg, stopSequence: number): void {
    setIsPickerOpen(false);
    requestStart(createVehiclePlan(leg, stopSequence, legs.slice(0, legs.indexOf(leg))));
  }

  const followedTrip = ride && getLeg(ride).response.trip;
  if (followedTrip?.id === response.trip.id && followedTrip.serviceDate === response.trip.serviceDate) {
    return <Button variant="secondary" label={t('ride.showRide')} onPress={onShowRide} />;
  }
  return (
    <>
      <Button icon={BellRing} label={t('ride.followRide')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <StopPicker
          legs={legs}
          hint={t('ride.picker.hint')}
          onChoose={chooseStop}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {dialog}
    </>
  );
}

interface FollowJourneyButtonProps {
  response: ItineraryResponse;
  destination: JourneyEndpoint;
  onShowRide: () => void;
}

export function FollowJourneyButton({
  response,
  destination,
  onShowRide,
}: FollowJourneyButtonProps): ReactElement {
  const { t } = useTranslation();
  const ride = useActiveRide();
  const { requestStart, dialog } = useRideStart(onShowRide);

  if (ride?.itineraryResponse?.itinerary.id === response.itinerary.id) {
    return <Button variant="secondary" label={t('ride.showRide')} onPress={onShowRide} />;
  }
  return (
    <>
      <Button
        icon={BellRing}
        label={t('ride.followJourney')}
        onPress={() => requestStart(createItineraryPlan(response, destination))}
      />
      {dialog}
    </>
  );
}
