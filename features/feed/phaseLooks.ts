import type { IconName } from '../../components/ui';
import type { FeedPhase } from '../../services/feeds';
import type { Tone } from '../../theme';

export const PHASE_LOOKS: Record<FeedPhase, { icon: IconName; ink: Tone; fill: Tone }> = {
  stopped: { icon: 'pause-outline', ink: 'secondary', fill: 'tonal' },
  running: { icon: 'pulse-outline', ink: 'success', fill: 'successTint' },
  offline: { icon: 'cloud-offline-outline', ink: 'warning', fill: 'warningTint' },
  elsewhere: { icon: 'phone-portrait-outline', ink: 'secondary', fill: 'tonal' },
  error: { icon: 'alert-circle-outline', ink: 'error', fill: 'errorTint' },
};
