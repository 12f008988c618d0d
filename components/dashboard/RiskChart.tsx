import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { riskTone, Text } from '@/components/ui';
import { palette } from '@/constants/palette';
import { riskGrades, type RiskGrade } from '@/domain/schemas/common';
import { riskLabels } from '@/domain/wording';

const HEIGHT = 120;
// One issue must still show beside a thousand.
const LEAST_BAR = 3;

export function RiskChart({ counts }: { counts: Record<RiskGrade, number> }) {
  const most = Math.max(...Object.values(counts));
  const description = riskGrades.map((risk) => `${riskLabels[risk]} ${counts[risk]}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Open issues by risk: ${description}`}
      className="flex-row items-end"
    >
      {riskGrades.map((risk) => {
        const bar = counts[risk] === 0 ? 0 : Math.max(LEAST_BAR, (HEIGHT * counts[risk]) / most);
        return (
          <View key={risk} className="flex-1 items-center gap-1">
            <Text variant="strong">{counts[risk].toLocaleString('en')}</Text>
            <Svg width="100%" height={bar + 1}>
              <Rect x="25%" width="50%" height={bar} fill={palette[riskTone[risk]].mark} />
              <Line x1="0" x2="100%" y1={bar + 0.5} y2={bar + 0.5} stroke={palette.edge} />
            </Svg>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {riskLabels[risk]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
