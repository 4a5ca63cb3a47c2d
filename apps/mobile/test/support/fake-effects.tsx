import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { getEffectName } from '../../src/features/effects/effect-catalog';
import * as animationModule from '../../src/features/effects/EffectAnimation';
import { expectNoText } from './app';

/** With Reanimated's mock an effect ends at once. This stand-in shows "<name> effect" until finishEffect is called. */
export function setUpFakeEffects() {
  let animationSpy;
  beforeEach(() => {
    animationSpy = jest
      .spyOn(animationModule, 'EffectAnimation')
      .mockImplementation(({ effect, onFinished }) => (
        <Text onPress={onFinished}>{getEffectName(effect)} effect</Text>
      ));
  });
  afterEach(() => animationSpy.mockRestore());
}

export async function finishEffect(name) {
  fireEvent.press(await screen.findByText(`${name} effect`));
  await expectNoText(`${name} effect`);
}
