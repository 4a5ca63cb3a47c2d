import type { ReactNode } from 'react';
import { Path, Rect, Text } from 'react-native-svg';
import type { Shape } from './scene';

export const STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function SvgShape({ shape }: { shape: Shape }): ReactNode {
  switch (shape.type) {
    case 'stroke':
      return <Path {...STROKE_PROPS} d={shape.path} stroke={shape.color} strokeWidth={shape.width} />;
    case 'rectangle':
      return (
        <Rect
          transform={`translate(${shape.x} ${shape.y})`}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          fill={shape.color}
        />
      );
    case 'text':
      return (
        <Text
          transform={`translate(0 ${shape.baselineY})`}
          textAnchor="middle"
          fontSize={shape.fontSize}
          fontWeight="bold"
          fill={shape.color}
        >
          {shape.text}
        </Text>
      );
  }
}

export function SvgShapes({ shapes }: { shapes: Shape[] }): ReactNode {
  return shapes.map((shape, index) => <SvgShape key={index} shape={shape} />);
}
