import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import {
  createParticles,
  getParticleColor,
  getParticleStyle,
  type Particle,
  type ParticleLayer,
  type Size,
} from './particles';

/** Definitions use the units of a canvas with this area, which is about that of a phone's chat in points. */
const CANVAS_AREA = 390 * 640;

interface ParticleViewProps {
  layer: ParticleLayer;
  particle: Particle;
  canvas: Size;
  progress: SharedValue<number>;
}

function ParticleView({ layer, particle, canvas, progress }: ParticleViewProps): ReactNode {
  // The worklet must not capture layer, whose Shape is a component.
  const { Shape, width, height, getPose } = layer;
  const animatedStyle = useAnimatedStyle(() => getParticleStyle(progress.get(), particle, canvas, getPose));
  const frame = { width, height, left: (canvas.width - width) / 2, top: (canvas.height - height) / 2 };
  return (
    <Animated.View style={[styles.particle, frame, animatedStyle]}>
      <Shape color={getParticleColor(layer, particle.index)} />
    </Animated.View>
  );
}

interface ParticleCanvasProps {
  layers: readonly ParticleLayer[];
  progress: SharedValue<number>;
}

function ScaledCanvas({ layers, progress, size }: ParticleCanvasProps & { size: Size }): ReactNode {
  const scale = Math.sqrt((size.width * size.height) / CANVAS_AREA);
  const canvas = { width: size.width / scale, height: size.height / scale };
  return (
    <View style={{ ...canvas, transform: [{ scale }] }}>
      {layers.map((layer, layerIndex) =>
        createParticles(layer).map((particle) => (
          <ParticleView
            key={`${layerIndex}:${particle.index}`}
            layer={layer}
            particle={particle}
            canvas={canvas}
            progress={progress}
          />
        )),
      )}
    </View>
  );
}

/** Draws layers at progress (0 to 1), scaled to fill the parent. */
export const ParticleCanvas = memo(function ParticleCanvas(props: ParticleCanvasProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.container}>
      {size.width > 0 && size.height > 0 && <ScaledCanvas {...props} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
});
