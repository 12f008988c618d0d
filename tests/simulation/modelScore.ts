import type { Question } from '@/domain/schemas/template';

const MULTIPLIERS = { low: 1, medium: 2, high: 3, critical: 5 };
const PERCENT: Record<string, number> = { yes: 100, no: 0, 1: 0, 2: 25, 3: 50, 4: 75, 5: 100 };

/** The score by the default multipliers and bands, in whole numbers. Weights have at most one decimal. */
export function expectedScore(questions: readonly Question[], valueOf: (id: string) => string | null) {
  let [earned, possible, criticalFailures] = [0, 0, 0];
  for (const { id, type, weight, riskGrade } of questions) {
    const value = valueOf(id);
    if ((type !== 'yesno' && type !== 'rating') || value === null || value === 'na') continue;
    const stake = Math.round(weight * 10) * MULTIPLIERS[riskGrade];
    earned += stake * PERCENT[value];
    possible += stake;
    if (riskGrade === 'critical' && value === 'no') criticalFailures += 1;
  }
  if (possible === 0) return { score: null, grade: null, criticalFailures };
  const remainder = (earned * 10) % possible;
  const tenths = (earned * 10 - remainder) / possible + (2 * remainder >= possible ? 1 : 0);
  const grade = 'ABCD'[[850, 700, 500, 0].findIndex((least) => tenths >= least)];
  return { score: tenths / 10, grade, criticalFailures };
}
