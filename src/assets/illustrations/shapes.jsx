import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

const HEART_PATH =
  'M0 10.5C-1.2 10.5-12 3.6-12-3.6C-12-7.6-9-10.2-5.8-10.2C-3.2-10.2-1.2-8.8 0-6.8C1.2-8.8 3.2-10.2 5.8-10.2C9-10.2 12-7.6 12-3.6C12 3.6 1.2 10.5 0 10.5Z';
const AWNING_OVERHANG = 8;

export const GradientDefinition = ({ id, stops, isHorizontal = false }) => (
  <Defs>
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2={isHorizontal ? '0' : '1'}>
      {stops.map(({ offset, color }) => (
        <Stop key={offset} offset={offset} stopColor={color} />
      ))}
    </LinearGradient>
  </Defs>
);

export const RoundStroke = ({ color, width, ...pathProps }) => (
  <Path
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...pathProps}
  />
);

export const HeartShape = ({ x, y, scale, rotation = 0, ...pathProps }) => (
  <Path
    d={HEART_PATH}
    transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}
    fill={palette.gold}
    {...pathProps}
  />
);

export const SparkleShape = ({ x, y, radius, color }) => {
  const curve = `Q${x} ${y}`;
  return (
    <Path
      d={`M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}`}
      fill={color}
    />
  );
};

export const AwningShape = ({
  x,
  y,
  width,
  height,
  color,
  stripeCount = 5,
}) => {
  const topWidth = width / stripeCount;
  const bottomWidth = (width + 2 * AWNING_OVERHANG) / stripeCount;
  const arc = `a${bottomWidth / 2} ${bottomWidth / 2.2} 0 0 1 ${-bottomWidth} 0Z`;

  return Array.from({ length: stripeCount }, (_, index) => {
    const bottomRight = `${x - AWNING_OVERHANG + bottomWidth * (index + 1)} ${y + height}`;
    return (
      <G key={index}>
        <Path
          d={`M${x + topWidth * index} ${y}h${topWidth}L${bottomRight}${arc}`}
          fill={index % 2 === 0 ? color : palette.white}
        />
        <Path d={`M${bottomRight}${arc}`} fill={palette.navy} opacity={0.1} />
      </G>
    );
  });
};

/** 32 by 24 units. */
export const CardChipShape = ({ x = 0, y = 0 }) => (
  <G transform={`translate(${x} ${y})`}>
    <Path
      d="M6 0h20a6 6 0 0 1 6 6v12a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6V6a6 6 0 0 1 6-6Z"
      fill={palette.goldLight}
    />
    <RoundStroke
      d="M0 8h10M0 16h10M22 8h10M22 16h10M10 0v24M22 0v24"
      color={palette.goldDark}
      width={1}
    />
  </G>
);
