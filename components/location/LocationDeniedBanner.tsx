import { SettingsBanner } from '@/components/evidence/SettingsBanner';
import { Banner } from '@/components/ui';
import { useIsLocationDenied } from '@/hooks/location/useLocationState';

const message = 'Location is denied, so your work is saved without a place.';

interface Props {
  /** Adds the link to the settings. Not for use inside a pressable card, which may hold no other control. */
  withSettings?: boolean;
  flush?: boolean;
}

export function LocationDeniedBanner({ withSettings, flush }: Props) {
  if (!useIsLocationDenied()) return null;
  if (withSettings) return <SettingsBanner message={message} flush={flush} />;
  return <Banner tone="caution" icon="location-outline" message={message} flush={flush} />;
}
