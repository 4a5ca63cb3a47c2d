import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { palette } from '../../ui/theme';
import type { ShapeProps } from './particles';

function ShapeSvg(props: { viewBox: string; children: ReactNode }): ReactNode {
  return <Svg width="100%" height="100%" {...props} />;
}

function Highlight({ path }: { path: string }): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={palette.white}
      strokeOpacity={0.65}
      strokeWidth={4.5}
      strokeLinecap="round"
    />
  );
}

export function Balloon({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 60 130">
      <Path d="M30 72q-8 15 0 29t0 28" fill="none" stroke="#9AA2B6" />
      <Path
        d="M30 1C13 1 2 14 2 30c0 19 16 37 26 40l-3 6h10l-3-6c10-3 26-21 26-40C58 14 47 1 30 1z"
        fill={color}
      />
      <Path d="M50 9c10 26-4 52-20 61 22-4 38-41 20-61z" fill={palette.black} opacity={0.1} />
      <Highlight path="M11 27q1-12 12-16" />
    </ShapeSvg>
  );
}

export function Heart({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 100">
      <Path d="M50 92C22 72 4 55 4 34 4 8 39 1 50 26 61 1 96 8 96 34c0 21-18 38-46 58z" fill={color} />
      <Highlight path="M14 34q1-12 13-14" />
    </ShapeSvg>
  );
}

export function Note({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 100">
      <Path d="M32 18 90 4v68h-8V27L40 37v45h-8z" fill={color} />
      <Ellipse cx={23} cy={82} rx={17} ry={14} fill={color} />
      <Ellipse cx={73} cy={72} rx={17} ry={14} fill={color} />
    </ShapeSvg>
  );
}

export function SoapBubble({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={47} fill={color} fillOpacity={0.2} stroke={color} strokeWidth={2.5} />
      <Path d="M89 56A40 40 0 0 1 52 90q28-9 37-34z" fill="#FF8AD1" />
      <Highlight path="M16 42q5-20 24-26" />
    </ShapeSvg>
  );
}

export function Ball({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={48} fill={color} />
      <Path d="M18 17q28 33 0 66M82 17q-28 33 0 66" fill="none" stroke={palette.white} strokeWidth={6} />
    </ShapeSvg>
  );
}

export function Snowflake({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="-50 -50 100 100">
      {[0, 60, 120].map((angle) => (
        <Path
          key={angle}
          d="M0-46v92M-13-38 0-25l13-13M-13 38 0 25l13 13"
          transform={`rotate(${angle})`}
          fill="none"
          stroke={color}
          strokeWidth={6}
          strokeLinecap="round"
        />
      ))}
    </ShapeSvg>
  );
}

export function Lightning({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 240">
      <Path
        d="M58 6 24 96l24-4-26 70 20-4-12 76 46-100-22 4 28-72-24 4 22-64z"
        fill={palette.white}
        stroke={color}
        strokeOpacity={0.6}
        strokeWidth={7}
        strokeLinejoin="round"
      />
    </ShapeSvg>
  );
}

export function Arc({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 100">
      <Path d="M3 50a47 47 0 0 1 94 0" fill="none" stroke={color} strokeWidth={4.2} strokeLinecap="round" />
    </ShapeSvg>
  );
}

export function Cloud({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 60">
      <Path d="M22 57a18 18 0 0 1-1-36 25 25 0 0 1 47-3c34-8 40 39 10 39z" fill={color} stroke="#C5D5F5" />
    </ShapeSvg>
  );
}

export function Petal({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 50 100">
      <Path
        d="M25 1C58 28 54 66 25 99-4 66-8 28 25 1z"
        fill={color}
        stroke={palette.white}
        strokeOpacity={0.5}
      />
      <Path d="M25 24q5 34 0 68-5-34 0-68z" fill={palette.white} opacity={0.4} />
    </ShapeSvg>
  );
}

export function Flame({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 70 100">
      <Path
        d="M36 1c4 26 31 38 31 66a32 32 0 0 1-64 0c0-13 6-22 12-29 1 8 4 11 7 13-3-20 3-37 14-50z"
        fill={color}
      />
      <Path d="M36 48c3 13 15 19 15 31a16 16 0 0 1-32 0c0-12 12-17 17-31z" fill="#FFEFA8" />
    </ShapeSvg>
  );
}

export function Sparkle({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 100 100">
      <Path d="M50 0q6 44 50 50-44 6-50 50-6-44-50-50 44-6 50-50z" fill={color} />
    </ShapeSvg>
  );
}

export function Rocket({ color }: ShapeProps): ReactNode {
  return (
    <ShapeSvg viewBox="0 0 60 100">
      <Path d="M20 74h20q0 14-10 26-10-12-10-26z" fill="#FFC233" />
      <Path d="M16 46Q0 60 3 84l17-12h20l17 12q3-24-13-38z" fill={color} />
      <Path d="M30 1Q5 28 18 76h24Q55 28 30 1z" fill="#F2F4FA" />
      <Path d="M30 0q-9 9-13 21h26Q39 9 30 0z" fill={color} />
      <Circle cx={30} cy={39} r={8} fill="#3DB8FF" stroke={palette.gray} strokeWidth={2.5} />
    </ShapeSvg>
  );
}
