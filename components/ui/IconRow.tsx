import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { softFills, type Tone } from './theme';
import { useSinglePress } from './useSinglePress';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** A chip, or in a row that is not itself a button, a control. */
  right?: ReactNode;
  onPress?: () => unknown;
}

const row = 'min-h-target flex-row items-center gap-3 px-4 py-3';

/** A row for a `flush` card. */
export function IconRow({ icon, title, detail, tone = 'info', right, onPress }: Props) {
  const { running, press } = useSinglePress(() => onPress?.());
  const content = (
    <>
      <View className={`size-9 items-center justify-center rounded-lg ${softFills[tone]}`}>
        <Icon name={icon} color={tone === 'info' ? 'primary' : tone} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {right && <View className="max-w-[50%]">{right}</View>}
    </>
  );
  if (!onPress) return <View className={row}>{content}</View>;
  return (
    <Pressable role="button" aria-busy={running} onPress={press} className={`${row} active:bg-info-soft`}>
      {content}
      {running ? <Spinner /> : <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}

export const Divider = () => <View className="h-px bg-line" />;
