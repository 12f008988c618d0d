import { palette } from '@/constants/palette';
import type { RiskGrade } from '@/domain/schemas/common';
import type { Place } from '@/domain/schemas/location';

export const riskColours: Record<RiskGrade, { DEFAULT: string; mark: string }> = {
  low: palette.success,
  medium: palette.warning,
  high: palette.caution,
  critical: palette.danger,
};

export const placeColour = (place: Place): string =>
  place.site === 'on' && !place.mocked ? palette.muted : palette.caution.DEFAULT;
