import type { TransitMode } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';

export const MODE_ICONS: Record<TransitMode | 'walk', LucideIcon> = {
  rail: TrainFront,
  metro: TrainFrontTunnel,
  tram: TramFront,
  bus: BusFront,
  walk: Footprints,
};
