import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { evidenceKinds, type EvidenceKind } from '@/domain/schemas/evidence';
import { evidenceKindLabels } from '@/domain/wording';

interface Props {
  value: EvidenceKind;
  onChange: (kind: EvidenceKind) => void;
  disabled: boolean;
}

export function KindTabs({ value, onChange, disabled }: Props) {
  return (
    <View role="tablist" aria-label="Kind of evidence" className="flex-row flex-wrap justify-center">
      {evidenceKinds.map((kind) => (
        <Pressable
          key={kind}
          role="tab"
          aria-selected={kind === value}
          disabled={disabled}
          onPress={() => onChange(kind)}
          className={`min-h-target justify-center px-1 active:opacity-70 ${disabled && kind !== value ? 'opacity-40' : ''}`}
        >
          <View className={`rounded-full px-4 py-2 ${kind === value ? 'bg-inverse' : ''}`}>
            <Text variant="label" color={kind === value ? 'ink' : 'inverse'}>
              {evidenceKindLabels[kind]}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
