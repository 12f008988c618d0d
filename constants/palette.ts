/** Every colour in the app, the icon and the reports. The nativewind theme takes its class names from here. */
export const palette = {
  primary: { DEFAULT: '#2e78b7', dark: '#235f92' },
  page: '#f3f4f6',
  card: '#ffffff',
  line: '#e5e7eb',
  /** A control's edge, which needs 3:1 against a card. */
  edge: '#858f9e',
  ink: '#1f2937',
  muted: '#4a5568',
  hint: '#636c7a',
  inverse: '#ffffff',
  night: '#000000',
  scrim: '#00000073',
  shade: '#0000001a',
  transparent: 'transparent',

  // A tone's DEFAULT is text on its `soft` fill; `mark` is for stripes and bars, never for text.
  info: { DEFAULT: '#1d4ed8', soft: '#eff6ff', mark: '#2e78b7' },
  success: { DEFAULT: '#166534', soft: '#d4edda', mark: '#16a34a' },
  warning: { DEFAULT: '#854d0e', soft: '#fff9c4', mark: '#eab308' },
  caution: { DEFAULT: '#9a3412', soft: '#ffedd5', mark: '#ea580c' },
  danger: { DEFAULT: '#b91c1c', soft: '#ffd7d7', mark: '#dc2626' },
  neutral: { DEFAULT: '#4a5568', soft: '#e5e7eb', mark: '#9ca3af' },
} as const;
