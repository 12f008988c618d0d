import { palette } from '@/constants/palette';
import type { RiskGrade } from '@/domain/schemas/common';

// Class names are spelled out in full, because Tailwind finds them by reading the source.

export type Tone = 'info' | 'success' | 'warning' | 'caution' | 'danger' | 'neutral';

export const riskTone: Record<RiskGrade, Tone> = {
  low: 'success',
  medium: 'warning',
  high: 'caution',
  critical: 'danger',
};

export const softFills: Record<Tone, string> = {
  info: 'bg-info-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  caution: 'bg-caution-soft',
  danger: 'bg-danger-soft',
  neutral: 'bg-neutral-soft',
};

export const foregrounds = {
  ink: { className: 'text-ink', value: palette.ink },
  muted: { className: 'text-muted', value: palette.muted },
  /** Readable as small text on a card only; `link` is readable on the page too. */
  primary: { className: 'text-primary', value: palette.primary.DEFAULT },
  link: { className: 'text-primary-dark', value: palette.primary.dark },
  inverse: { className: 'text-inverse', value: palette.inverse },
  info: { className: 'text-info', value: palette.info.DEFAULT },
  success: { className: 'text-success', value: palette.success.DEFAULT },
  warning: { className: 'text-warning', value: palette.warning.DEFAULT },
  caution: { className: 'text-caution', value: palette.caution.DEFAULT },
  danger: { className: 'text-danger', value: palette.danger.DEFAULT },
  neutral: { className: 'text-neutral', value: palette.neutral.DEFAULT },
};
export type Foreground = keyof typeof foregrounds;

/** A style, since Tailwind's shadow classes give every view that wears one a context of CSS variables. */
export const raised = { boxShadow: `0 2px 4px ${palette.shade}` };

/** Centres a screen's content and keeps its lines readable in a wide window. */
export const column = 'w-full max-w-3xl self-center';
