import { Banner } from '@/components/ui';
import { wayToSettings } from '@/services/device/permissions';

interface Props {
  message: string;
  flush?: boolean;
}

/** Says what was refused, and leads to where it can be allowed. */
export function SettingsBanner({ message, flush }: Props) {
  return 'open' in wayToSettings ? (
    <Banner
      tone="caution"
      flush={flush}
      message={message}
      action={{ label: 'Open settings', onPress: wayToSettings.open }}
    />
  ) : (
    <Banner tone="caution" flush={flush} message={`${message} ${wayToSettings.instructions}`} />
  );
}
