import { isCriticalFailure, isValidValue } from './answers';
import type { Answer } from './schemas/answer';
import type { Audit } from './schemas/audit';
import type { RiskGrade } from './schemas/common';
import type { UnitGrade } from './schemas/dashboard';
import type { GradeBand, RiskMultipliers } from './schemas/organisation';
import type { Question } from './schemas/template';

export const defaultRiskMultipliers: RiskMultipliers = { low: 1, medium: 2, high: 3, critical: 5 };
export const defaultGradeBands: GradeBand[] = [
  { grade: 'A', min: 85 },
  { grade: 'B', min: 70 },
  { grade: 'C', min: 50 },
  { grade: 'D', min: 0 },
];
export const AUDITS_IN_UNIT_GRADE = 4;

type Values = Readonly<Record<string, Pick<Answer, 'value'> | undefined>>;

export interface Score {
  score: number | null;
  grade: string | null;
  criticalFailures: number;
}

/** A question's score in quarters, so that every score is a whole number; null when it is not scored. */
function quartersOf(question: Question, value: string | null | undefined): number | null {
  if (value == null || value === 'na' || !isValidValue(question.type, value)) return null;
  if (question.type === 'yesno') return value === 'yes' ? 4 : 0;
  return question.type === 'rating' ? Number(value) - 1 : null;
}

/** A number as the decimal that was typed: 0.1 is 1 × 10⁻¹, not the nearest binary fraction. */
function asDecimal(value: number): { digits: bigint; exponent: number } {
  const [mantissa = '', power = ''] = value.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  return { digits: BigInt(digits), exponent: Number(power) - (digits.length - 1) };
}

const roundHalfUp = (numerator: bigint, denominator: bigint) =>
  Number((2n * numerator + denominator) / (2n * denominator));

export function gradeFor(score: number | null, bands: readonly GradeBand[]): string | null {
  if (score === null) return null;
  return [...bands].sort((a, b) => b.min - a.min).find((band) => score >= band.min)?.grade ?? null;
}

/** The weighted score of an audit's questions, or of one section's, in exact arithmetic. */
export function scoreOf(
  questions: readonly Question[],
  answers: Values,
  { riskMultipliers, gradeBands }: Pick<Audit, 'riskMultipliers' | 'gradeBands'>,
): Score {
  // Big integers are slow, so questions of equal weight and risk are first added up as plain ones.
  const tallies = new Map<RiskGrade, Map<number, { earned: number; possible: number }>>();
  let criticalFailures = 0;
  for (const question of questions) {
    const answer = answers[question.id];
    const quarters = quartersOf(question, answer?.value);
    if (quarters === null) continue;
    if (isCriticalFailure(question, answer)) criticalFailures += 1;
    const byWeight = tallies.get(question.riskGrade) ?? new Map();
    const tally = byWeight.get(question.weight) ?? { earned: 0, possible: 0 };
    tally.earned += quarters;
    tally.possible += 4;
    tallies.set(question.riskGrade, byWeight.set(question.weight, tally));
  }
  if (tallies.size === 0) return { score: null, grade: null, criticalFailures };

  const terms = [...tallies].flatMap(([risk, byWeight]) => {
    const multiplier = asDecimal(riskMultipliers[risk]);
    return [...byWeight].map(([weight, tally]) => {
      const { digits, exponent } = asDecimal(weight);
      return { ...tally, digits: digits * multiplier.digits, exponent: exponent + multiplier.exponent };
    });
  });
  const lowest = terms.reduce((least, term) => Math.min(least, term.exponent), Infinity);
  let earned = 0n;
  let possible = 0n;
  for (const term of terms) {
    const factor = BigInt(`${term.digits}${'0'.repeat(term.exponent - lowest)}`);
    earned += factor * BigInt(term.earned);
    possible += factor * BigInt(term.possible);
  }
  const score = roundHalfUp(1000n * earned, possible) / 10;
  return { score, grade: gradeFor(score, gradeBands), criticalFailures };
}

/** The server's stored result, or until there is one, that of the answers so far. */
export function resultOf(
  audit: Audit,
  questions: readonly Question[],
  answers: Values,
): Score & { isProvisional: boolean } {
  const { score, grade, criticalFailures } = audit;
  // Critical failures are counted even when nothing is scored, so they tell whether there is a result.
  return criticalFailures === null
    ? { ...scoreOf(questions, answers, audit), isProvisional: true }
    : { score, grade, criticalFailures, isProvisional: false };
}

/** The mean of stored scores, given their sum in tenths, rounded half up to one decimal. */
export const meanOfTenths = (sumOfTenths: number, count: number): number | null =>
  count === 0 ? null : roundHalfUp(BigInt(sumOfTenths), BigInt(count)) / 10;

/** A unit's grade from its approved, scored audits, newest first. */
export function unitGradeOf(
  newestFirst: readonly { score: number; criticalFailures: number }[],
  bands: readonly GradeBand[],
): UnitGrade {
  const recent = newestFirst.slice(0, AUDITS_IN_UNIT_GRADE);
  const tenths = recent.reduce((sum, audit) => sum + Math.round(audit.score * 10), 0);
  const score = meanOfTenths(tenths, recent.length);
  return {
    score,
    grade: gradeFor(score, bands),
    auditCount: recent.length,
    criticalFailures: recent.reduce((sum, audit) => sum + audit.criticalFailures, 0),
  };
}
