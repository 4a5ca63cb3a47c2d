import type { VideoPlayer } from 'expo-video';

export function mutePlayer(player: VideoPlayer): void {
  player.muted = true;
  // The default on iOS is doNotMix, with which even a muted player stops the music of other apps.
  player.audioMixingMode = 'auto';
}
