import { View } from 'react-native';
import { Button, Text } from '@/components/ui';

interface Props {
  onConfirm: () => void;
  onDismiss: () => unknown;
}

/** Asked in place and not in a dialog, so that the auditor can walk on and decide later. */
export function IssueProposal({ onConfirm, onDismiss }: Props) {
  return (
    <View role="status" className="gap-2 rounded-control bg-danger-soft p-3">
      <Text variant="label" color="danger">
        A critical check failed. Raise an issue?
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Raise issue" className="grow" onPress={onConfirm} />
        <Button label="Dismiss" variant="secondary" className="grow" onPress={onDismiss} />
      </View>
    </View>
  );
}
