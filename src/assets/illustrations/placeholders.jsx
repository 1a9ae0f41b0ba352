import Svg, { Circle, Path, Rect } from 'react-native-svg';
import {
  illustrationColors as palette,
  useIsCompactHeight,
  useTheme,
} from '../../theme';
import { AwningShape, HeartShape, RoundStroke, SparkleShape } from './shapes';

const PlaceholderFrame = ({ children }) => {
  const { colors } = useTheme();
  // A smaller picture keeps the button under it in view.
  const height = useIsCompactHeight() ? 104 : 180;
  return (
    <Svg width={220} height={height} viewBox="0 0 220 180" aria-hidden>
      <Circle
        cx={110}
        cy={90}
        r={86}
        fill="none"
        stroke={palette.teal}
        strokeOpacity={0.55}
        strokeWidth={2}
        strokeDasharray="0.1 8"
        strokeLinecap="round"
      />
      <Circle cx={110} cy={90} r={68} fill={colors.illustrationBackdrop} />
      {children}
      <SparkleShape x={176} y={36} radius={9} color={palette.gold} />
      <SparkleShape x={34} y={128} radius={6} color={palette.teal} />
    </Svg>
  );
};

const MagnifierShape = () => {
  const { colors } = useTheme();
  return (
    <>
      <RoundStroke
        d="M168 138l17 17"
        color={colors.illustrationOutline}
        width={9}
      />
      <Circle
        cx={152}
        cy={122}
        r={22}
        fill={palette.white}
        stroke={colors.illustrationOutline}
        strokeWidth={6}
      />
      <RoundStroke
        d="M141 120a11 11 0 0 1 10-10"
        color={palette.teal}
        width={3}
      />
    </>
  );
};

export const HeartSearchIllustration = () => (
  <PlaceholderFrame>
    <HeartShape x={106} y={88} scale={3.4} rotation={-8} />
    <MagnifierShape />
  </PlaceholderFrame>
);

export const EmptyResultsIllustration = () => {
  const { colors } = useTheme();
  return (
    <PlaceholderFrame>
      <Rect x={72} y={68} width={72} height={60} rx={4} fill={palette.white} />
      <Path d="M82 128V106a10 10 0 0 1 20 0V128Z" fill={palette.navy} />
      <Rect
        x={110}
        y={96}
        width={24}
        height={18}
        rx={3}
        fill={palette.cyanLight}
      />
      <AwningShape x={73} y={58} width={70} height={20} color={palette.teal} />
      <RoundStroke
        d="M62 129h92"
        color={colors.illustrationOutline}
        width={3}
      />
      <MagnifierShape />
    </PlaceholderFrame>
  );
};

export const ConnectionErrorIllustration = () => {
  const { colors } = useTheme();
  return (
    <PlaceholderFrame>
      <Path
        d="M78 120a22 22 0 0 1-3-43.8a32 32 0 0 1 61-7a25.5 25.5 0 0 1 4 50.8Z"
        fill={palette.white}
      />
      <Circle cx={96} cy={90} r={3} fill={palette.navy} />
      <Circle cx={120} cy={90} r={3} fill={palette.navy} />
      <RoundStroke d="M101 105q7-6 14 0" color={palette.navy} width={3} />
      <Circle
        cx={154}
        cy={122}
        r={21}
        fill={colors.illustrationOutline}
        stroke={colors.illustrationBackdrop}
        strokeWidth={4}
      />
      <RoundStroke
        d="M154 112v11M154 131v.1"
        color={palette.white}
        width={4.5}
      />
    </PlaceholderFrame>
  );
};

export const EmptyInboxIllustration = () => {
  const { colors } = useTheme();
  return (
    <PlaceholderFrame>
      <Circle cx={110} cy={122} r={11} fill={colors.illustrationOutline} />
      <Circle cx={110} cy={52} r={6} fill={colors.illustrationOutline} />
      <Path
        d="M82 82a28 28 0 0 1 56 0v18l8 13a5 5 0 0 1-4 8H78a5 5 0 0 1-4-8l8-13Z"
        fill={palette.white}
      />
      <HeartShape x={110} y={90} scale={1.2} />
    </PlaceholderFrame>
  );
};
