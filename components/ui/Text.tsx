import { Text as NativeText, type TextProps } from 'react-native';
import { foregrounds, type Foreground } from './theme';

const variants = {
  title: 'font-heavy text-2xl',
  bar: 'font-heavy text-base',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  small: 'font-regular text-sm',
  tag: 'font-strong text-xs',
  caption: 'font-regular text-xs',
};

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: Foreground;
}

export function Text({ variant = 'body', color = 'ink', className = '', ...props }: Props) {
  return (
    <NativeText className={`${variants[variant]} ${foregrounds[color].className} ${className}`} {...props} />
  );
}
