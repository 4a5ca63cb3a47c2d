import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { nativeAudio } from '../../src/platform/device-audio';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: jest.fn(() => ({
    addListener: () => ({ remove: jest.fn() }),
    setPlaybackRate: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
  setIsAudioActiveAsync: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => jest.clearAllMocks());

function startPlayback() {
  return nativeAudio.startPlayback('file:///voice.m4a', { positionMs: 0, rate: 1 });
}

it('keeps the audio session active for the next player', () => {
  startPlayback().releasePlayer();

  expect(createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

// On Android setIsAudioActiveAsync(false) would disable all later playback.
it('deactivates the audio session on request only on iOS', () => {
  startPlayback().releasePlayer({ deactivatesSession: true });

  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});
