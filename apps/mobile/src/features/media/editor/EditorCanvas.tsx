import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { CROP_MARGIN, CropFrame } from './CropFrame';
import { type Brush, DrawingSurface } from './DrawingSurface';
import type { Edits } from './edits';
import { fitViewport, getBounds, type Size } from './geometry';
import { setLabelTransform } from './labels';
import { MovableLabel } from './MovableLabel';
import type { PreparedMedia } from './prepare-media';
import { buildStrokeShape } from './scene';
import { SourcePreview } from './SourcePreview';
import { SvgShapes } from './SvgShapes';

export type Tool = 'crop' | 'draw';

interface EditorCanvasProps {
  source: PreparedMedia;
  edits: Edits;
  tool: Tool | null;
  brush: Brush;
  onChange: (change: Partial<Edits>) => void;
  onPressLabel: (index: number) => void;
}

export function EditorCanvas({
  source,
  edits,
  tool,
  brush,
  onChange,
  onPressLabel,
}: EditorCanvasProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [container, setContainer] = useState<Size>({ width: windowWidth, height: windowWidth });
  const { crop, rotation, strokes, labels } = edits;
  const isCropping = tool === 'crop';
  const viewport = useMemo(() => {
    const padding = isCropping ? 2 * CROP_MARGIN : 0;
    const size = {
      width: Math.max(1, container.width - padding),
      height: Math.max(1, container.height - padding),
    };
    return fitViewport(isCropping ? getBounds(source) : crop, rotation, size);
  }, [isCropping, container, source, crop, rotation]);

  return (
    <View
      onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
      onTouchStart={() => Keyboard.dismiss()}
      style={styles.container}
    >
      <View style={[styles.viewport, !isCropping && styles.rounded, viewport.size]}>
        <SourcePreview source={source} viewport={viewport} />
        <Svg {...viewport.size} style={styles.strokes}>
          <G transform={`matrix(${viewport.matrix.join(' ')})`}>
            <SvgShapes shapes={strokes.map(buildStrokeShape)} />
          </G>
        </Svg>
        {labels.map((label, index) => (
          <MovableLabel
            key={index}
            label={label}
            crop={crop}
            viewport={viewport}
            onTransform={(transform) => onChange({ labels: setLabelTransform(edits, index, transform) })}
            onPress={() => onPressLabel(index)}
          />
        ))}
        {tool === 'draw' && (
          <DrawingSurface
            viewport={viewport}
            brush={brush}
            onAddStroke={(stroke) => onChange({ strokes: [...strokes, stroke] })}
          />
        )}
      </View>
      {isCropping && (
        <CropFrame
          source={source}
          crop={crop}
          viewport={viewport}
          onChange={(newCrop) => onChange({ crop: newCrop })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  viewport: { position: 'absolute', overflow: 'hidden' },
  rounded: { borderRadius: 14 },
  strokes: { position: 'absolute', pointerEvents: 'none' },
});
