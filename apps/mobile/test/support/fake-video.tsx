import { EventEmitter } from 'expo';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer extends EventEmitter {
  status = 'readyToPlay';
  playing = false;
  muted = false;
  currentTime = 0;
  duration = 0;
  bufferedPosition = 0;

  constructor(source) {
    super();
    this.source = source;
  }

  setPlaying(isPlaying) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  seekBy(seconds) {
    this.currentTime += seconds;
  }

  replay() {
    this.currentTime = 0;
  }

  advanceTo(currentTime) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime, bufferedPosition: this.bufferedPosition });
  }

  playToEnd() {
    this.pause();
    this.emit('playToEnd');
  }
}

/** The players of the mounted components, in the order of their creation. */
export const videoPlayers = new Set<FakeVideoPlayer>();

// expo-video ships no mock, and fails at import without its native module. These two exports replace it.
export function useVideoPlayer(source, setUpPlayer) {
  const sourceJson = JSON.stringify(source ?? null);
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(JSON.parse(sourceJson));
    setUpPlayer?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- As in expo-video, only a new source creates a player.
  }, [sourceJson]);
  useEffect(() => {
    videoPlayers.add(player);
    return () => void videoPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView({ style }) {
  return <View testID="video-view" style={style} />;
}
