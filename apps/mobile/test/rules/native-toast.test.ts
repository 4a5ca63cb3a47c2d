import { toast } from 'burnt';
import { Platform } from 'react-native';
import { showToast } from '../../src/platform/native-toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

function showIosErrorToast(text: string) {
  const replacement = jest.replaceProperty(Platform, 'OS', 'ios');
  showToast(text, 'error');
  replacement.restore();
}

it.each([
  ['error', 'You were signed out'],
  ['none', 'Can’t reach the server. Check your connection.'],
])('uses the iOS icon preset "%s" for "%s"', (preset, text) => {
  showIosErrorToast(text);

  expect(toast).toHaveBeenLastCalledWith(expect.objectContaining({ preset }));
});
