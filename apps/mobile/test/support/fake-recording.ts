import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { useEffect, useEffectEvent } from 'react';

const FIXTURE_DIRECTORY = join(__dirname, '../../../server/test/media/fixtures');

export function getFixtureUri(fileName) {
  return pathToFileURL(join(FIXTURE_DIRECTORY, fileName)).href;
}

/** Returns the URI of a copy, because the app deletes a recording's temporary file. */
function copyFixture(fileName) {
  const path = join(tmpdir(), `${randomUUID()}-${fileName}`);
  copyFileSync(join(FIXTURE_DIRECTORY, fileName), path);
  return pathToFileURL(path).href;
}

export function createFakeAudio(createFile = copyFixture) {
  const audio = {
    isPermitted: true,
    isRecording: false,
    levelDb: -20,
    /** The players that have not been released. */
    players: [],
    requestMicrophonePermission: async () => audio.isPermitted,
    async startRecording() {
      if (audio.isRecording) throw new Error('the microphone is already in use');
      audio.isRecording = true;
      return {
        getStatus: () => ({ isRecording: audio.isRecording, levelDb: audio.levelDb }),
        async stopRecording() {
          audio.isRecording = false;
          return createFile('voice.m4a');
        },
      };
    },
    startPlayback(uri, options) {
      const player = {
        ...options,
        uri,
        seekTo: (positionMs) => (player.positionMs = positionMs),
        setRate: (rate) => (player.rate = rate),
        releasePlayer: () => audio.players.splice(audio.players.indexOf(player), 1),
      };
      audio.players.push(player);
      return player;
    },
  };
  return audio;
}

export function createFakeCamera(createFile = copyFixture) {
  let resolveVideo;
  const camera = {
    isPermitted: true,
    isRecording: false,
    /** What takePhoto returns: { uri, width, height }. */
    photo: null,
    hasPermission: async () => camera.isPermitted,
    requestPermission: async () => camera.isPermitted,
    controls: {
      async takePhoto() {
        if (!camera.photo) throw new Error('the test has not set camera.photo');
        return camera.photo;
      },
      recordVideo() {
        camera.isRecording = true;
        return new Promise((resolve) => (resolveVideo = resolve));
      },
      stopRecording() {
        if (camera.isRecording) resolveVideo(createFile('video.mp4'));
        camera.isRecording = false;
      },
    },
    Preview({ onReady }) {
      const handleReady = useEffectEvent(onReady);
      useEffect(() => void handleReady(camera.controls), []);
      return null;
    },
  };
  return camera;
}
