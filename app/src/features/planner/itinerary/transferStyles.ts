import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TRANSFER_STYLES = {
  feasible: { tone: 'positive', icon: Check },
  tight: { tone: 'warning', icon: Timer },
  at_risk: { tone: 'danger', icon: TriangleAlert },
} as const;
