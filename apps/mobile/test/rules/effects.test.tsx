import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  EFFECTS,
  getEffectDefinition,
  getEffectIcon,
  getEffectName,
} from '../../src/features/effects/effect-catalog';
import { EffectAnimation } from '../../src/features/effects/EffectAnimation';
import { EffectPicker } from '../../src/features/effects/EffectPicker';
import { createParticles, getParticleStyle, type Size } from '../../src/features/effects/particles';
import { Button } from '../../src/ui/Button';
import { OverlayProvider, useOverlay } from '../../src/ui/OverlayProvider';

const PHONE_CANVAS = { width: 390, height: 640 };

function listParticleStyles(effect: number, progress: number, canvas: Size = PHONE_CANVAS) {
  return getEffectDefinition(effect).layers.flatMap((layer) =>
    createParticles(layer).map((particle) => getParticleStyle(progress, particle, canvas, layer.getPose)),
  );
}

function hasVisibleParticle(effect: number, progress: number) {
  return listParticleStyles(effect, progress).some(({ opacity }) => opacity > 0);
}

function PickerButton({ onSend }: { onSend: (effect: number) => void }) {
  const { showOverlay } = useOverlay();
  return <Button label="Open" onPress={() => showOverlay(<EffectPicker text="Hello" onSend={onSend} />)} />;
}

function openPicker() {
  const onSend = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayProvider>
        <PickerButton onSend={onSend} />
      </OverlayProvider>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  return { onSend };
}

describe('effect catalog', () => {
  it('has 16 distinct names', () => {
    expect(new Set(EFFECTS.map(getEffectName)).size).toBe(16);
  });

  it('has 16 distinct icons', () => {
    expect(new Set(EFFECTS.map(getEffectIcon)).size).toBe(16);
  });

  it.each([0, 17])('throws for effect %i', (effect) => {
    expect(() => getEffectName(effect)).toThrow(RangeError);
  });
});

describe('particles', () => {
  it('have finite styles for any progress on any canvas', () => {
    const length = fc.integer({ min: 1, max: 2000 });
    const anyProgress = fc.nat(10_000).map((step) => step / 10_000);
    fc.assert(
      fc.property(
        fc.constantFrom(...EFFECTS),
        anyProgress,
        fc.record({ width: length, height: length }),
        (effect, progress, canvas) =>
          listParticleStyles(effect, progress, canvas).every(
            ({ opacity, transform: [x, y, rotation, horizontal, vertical] }) =>
              [
                opacity,
                x.translateX,
                y.translateY,
                parseFloat(rotation.rotate),
                horizontal.scaleX,
                vertical.scaleY,
              ].every(Number.isFinite),
          ),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('number at most 100 per effect', () => {
    expect(EFFECTS.filter((effect) => listParticleStyles(effect, 0).length > 100)).toEqual([]);
  });

  it('are invisible at progress 0', () => {
    expect(EFFECTS.filter((effect) => hasVisibleParticle(effect, 0))).toEqual([]);
  });

  it('are visible at progress 0.5', () => {
    expect(EFFECTS.filter((effect) => hasVisibleParticle(effect, 0.5))).toEqual(EFFECTS);
  });
});

describe('EffectAnimation', () => {
  it('calls the latest onFinished when the effect ends', async () => {
    const onFinished = jest.fn();
    render(<EffectAnimation effect={15} onFinished={jest.fn()} />);

    screen.rerender(<EffectAnimation effect={15} onFinished={onFinished} />);

    await waitFor(() => expect(onFinished).toHaveBeenCalledTimes(1));
  });
});

describe('EffectPicker', () => {
  it('shows the draft in the preview', () => {
    openPicker();

    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  it('checks only the pressed effect', () => {
    openPicker();

    fireEvent.press(screen.getByRole('radio', { name: 'Snow' }));

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Snow');
  });

  it('sends the selected effect', () => {
    const { onSend } = openPicker();

    fireEvent.press(screen.getByRole('radio', { name: 'Fireworks' }));
    fireEvent.press(screen.getByRole('button', { name: 'Send with effect' }));

    expect(onSend.mock.calls).toEqual([[3]]);
  });

  it('closes after sending', () => {
    openPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Send with effect' }));

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });
});
