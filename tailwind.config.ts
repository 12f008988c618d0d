import type { Config } from 'tailwindcss';
import { palette } from './constants/palette';

const family = (name: string) => [name, 'system-ui', 'sans-serif'];

export default {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no module
  presets: [require('nativewind/preset')],
  // The app has one theme; with "media", nativewind throws when the web build pins it to light.
  darkMode: 'class',
  theme: {
    colors: palette,
    // A phone treats each weight of a bundled font as a family of its own.
    fontFamily: {
      regular: family('Inter_400Regular'),
      strong: family('Inter_600SemiBold'),
      heavy: family('Inter_800ExtraBold'),
    },
    extend: {
      borderRadius: { card: '12px', control: '10px' },
      // In pixels, so that larger text takes the room and the targets do not.
      spacing: { target: '48px' },
    },
  },
} satisfies Config;
