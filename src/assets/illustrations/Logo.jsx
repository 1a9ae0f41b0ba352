import { useId } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { gradients, illustrationColors as palette } from '../../theme';
import { GradientDefinition, HeartShape } from './shapes';

const MarkShape = () => (
  <>
    <Path
      d="M19 23a4 4 0 0 1 4-4h25a29 29 0 0 1 29 29v25a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4V48a17 17 0 0 0-34 0v25a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4Z"
      fill={palette.white}
    />
    <HeartShape x={48} y={56} scale={1.04} />
  </>
);

export const Logo = ({ size = 44 }) => {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <GradientDefinition id={gradientId} stops={gradients.header} />
      <Rect width={96} height={96} rx={22} fill={`url(#${gradientId})`} />
      <MarkShape />
    </Svg>
  );
};

/** The white mark without its tile, for use on a gradient. */
export const LogoMark = ({ size = 24 }) => (
  <Svg width={size} height={size} viewBox="19 19 58 58" aria-hidden>
    <MarkShape />
  </Svg>
);
