import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideController } from '../control/rideContext';
import { getAlightingLegIndex, getLeg, type Ride, type RideLeg } from '../model/ride';
import { listLegsToLastStop } from '../model/rideUpdates';
import { StopPicker } from '../start/StopPicker';

export function ChangeStopPicker({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const controller = useRideController();
  const alightingLegIndex = getAlightingLegIndex(ride);
  const hasLaterLeg = alightingLegIndex < ride.legs.length - 1;
  const legs = listLegsToLastStop(ride);

  function chooseStop(leg: RideLeg, stopSequence: number): void {
    controller.changeStop({ legIndex: legs.indexOf(leg), stopSequence });
    onClose();
  }

  return (
    <StopPicker
      legs={legs.slice(ride.legIndex)}
      selectedLeg={getLeg(ride, alightingLegIndex)}
      hint={t(hasLaterLeg ? 'ride.picker.endsJourney' : 'ride.picker.hint')}
      onChoose={chooseStop}
      onClose={onClose}
    />
  );
}
