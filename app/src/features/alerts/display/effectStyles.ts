import type { AlertEffect } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Ban from 'lucide-react-native/icons/ban';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import Construction from 'lucide-react-native/icons/construction';
import Info from 'lucide-react-native/icons/info';
import MoveRight from 'lucide-react-native/icons/move-right';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { Tone } from '../../../ui';

export const EFFECT_STYLES: Record<AlertEffect, { tone: Tone; icon: LucideIcon }> = {
  NO_SERVICE: { tone: 'danger', icon: Ban },
  REDUCED_SERVICE: { tone: 'warning', icon: CircleMinus },
  SIGNIFICANT_DELAYS: { tone: 'warning', icon: Clock },
  DETOUR: { tone: 'warning', icon: Construction },
  MODIFIED_SERVICE: { tone: 'warning', icon: Shuffle },
  ACCESSIBILITY_ISSUE: { tone: 'warning', icon: Accessibility },
  ADDITIONAL_SERVICE: { tone: 'positive', icon: CirclePlus },
  STOP_MOVED: { tone: 'neutral', icon: MoveRight },
  OTHER_EFFECT: { tone: 'neutral', icon: Info },
  UNKNOWN_EFFECT: { tone: 'neutral', icon: Info },
  NO_EFFECT: { tone: 'neutral', icon: Info },
};
