import Svg from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';
import { HeartShape, SparkleShape } from './shapes';

const OUTLINE_PROPS = { fill: 'none', stroke: palette.gold, strokeWidth: 1.4 };

export const HeartIllustration = ({
  size = 88,
  isOutlined = false,
  hasSparkles = false,
}) => (
  <Svg width={size} height={size} viewBox="0 0 88 88" aria-hidden>
    <HeartShape
      x={44}
      y={46}
      scale={1.9}
      rotation={8}
      {...(isOutlined && OUTLINE_PROPS)}
    />
    {hasSparkles && (
      <>
        <SparkleShape x={80} y={16} radius={6} color={palette.white} />
        <SparkleShape x={8} y={70} radius={4} color={palette.cyan} />
      </>
    )}
  </Svg>
);
