import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';

interface Props {
  label: string;
  warning: string;
  onRemove: () => void;
}

/** Asks in place, since it stands inside a dialog. */
export function RemoveButton({ label, warning, onRemove }: Props) {
  const [isAsking, setAsking] = useState(false);
  if (!isAsking)
    return <Button variant="danger" icon="trash-outline" label={label} onPress={() => setAsking(true)} />;
  return (
    <View className="flex-row items-center gap-2">
      <Text role="alert" variant="small" color="danger" className="flex-1">
        {warning}
      </Text>
      <Button variant="secondary" label="Keep" onPress={() => setAsking(false)} />
      <Button variant="danger" label="Remove" onPress={onRemove} />
    </View>
  );
}
