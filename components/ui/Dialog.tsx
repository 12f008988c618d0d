import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';

interface Props {
  title: string;
  /** Android's back button, or Escape. A tap outside does nothing, so that typed text is not lost to a slip. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, the main one last. */
  actions: ReactNode;
}

/** Open for as long as it is mounted. Never put one inside another: iOS cannot close both at once. */
export function Dialog({ title, onClose, children, actions }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 items-center justify-center p-4">
            <View className="w-full max-w-md shrink rounded-card bg-card">
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 p-4"
              >
                <Text role="heading" aria-level={2} variant="heading">
                  {title}
                </Text>
                {children}
              </ScrollView>
              <View className="flex-row flex-wrap justify-end gap-2 border-t border-line px-4 py-3">
                {actions}
              </View>
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
