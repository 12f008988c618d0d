import { Platform, View, type TextStyle } from 'react-native';
import { palette } from '@/constants/palette';
import { controlBox, Field } from './Field';
import { OptionPicker, type SelectProps } from './OptionPicker';

// A browser's <select> takes no class through the picker, and inherits no font.
const browserStyle = {
  minHeight: 46,
  marginHorizontal: 8,
  backgroundColor: palette.transparent,
  fontFamily: 'Inter_400Regular',
  fontSize: '1rem',
} as unknown as TextStyle;

const style = [{ color: palette.ink }, Platform.select({ web: browserStyle })];

export function Select<Value extends string>(props: SelectProps<Value>) {
  return (
    <Field {...props}>
      <View className={`justify-center ${controlBox(props)}`}>
        <OptionPicker {...props} style={style} />
      </View>
    </Field>
  );
}
