import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import { palette } from './constants/palette';

const family = (name: string) => [name, 'system-ui', 'sans-serif'];

// Tailwind's scale in pixels, so that a browser's text size setting grows the text alone, as a phone's does.
const pixelSpacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [step, `${Number(step) * 4}px`]),
);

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
    spacing: { ...pixelSpacing, px: '1px', target: '48px' },
    extend: { borderRadius: { card: '12px', control: '10px' } },
  },
} satisfies Config;
