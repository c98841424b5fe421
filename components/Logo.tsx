import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { logoGeometry } from '@/constants/logo';
import { brandColors } from '@/constants/theme';

type Props = { size: number };

export default function Logo({ size }: Props) {
  const { ringRadius, ringWidth, elapsedArcPath, sprucePath } = logoGeometry;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={22} fill={brandColors.background} />
        <Circle
          cx={50}
          cy={50}
          r={ringRadius}
          fill="none"
          stroke={brandColors.ring}
          strokeWidth={ringWidth}
        />
        <Path
          d={elapsedArcPath}
          fill="none"
          stroke={brandColors.foreground}
          strokeWidth={ringWidth}
          strokeLinecap="round"
        />
        <Path d={sprucePath} fill={brandColors.foreground} />
      </Svg>
    </View>
  );
}
