import { FakeClock } from '@messenger/client/test/support/fake-clock';
import fc from 'fast-check';
import { filter, firstValueFrom } from 'rxjs';
import { MIN_RECORDING_DURATION_MS, Recorder } from '../../src/features/media/recording/recorder';
import { createFakeAudio, createFakeCamera } from '../support/fake-recording';

function createRecorder() {
  const fileUris = new Set();
  let fileCount = 0;
  function createFile() {
    const uri = `file:///${++fileCount}`;
    fileUris.add(uri);
    return uri;
  }
  const dependencies = {
    audio: createFakeAudio(createFile),
    camera: createFakeCamera(createFile),
    clock: new FakeClock(),
    files: { deleteSource: async (uri) => void fileUris.delete(uri) },
  };
  return { ...dependencies, fileUris, recorder: new Recorder(dependencies) };
}

function waitForPhase(recorder, phase) {
  return firstValueFrom(recorder.state.pipe(filter((state) => state?.phase === phase)));
}

async function startRecording(kind, durationMs, context = createRecorder()) {
  const { recorder, camera, clock } = context;
  const result = recorder.recordMedia(kind);
  await waitForPhase(recorder, 'starting');
  recorder.attachCamera(camera.controls);
  await waitForPhase(recorder, 'recording');
  clock.advanceClock(durationMs);
  return { ...context, result };
}

it.each([
  ['voice', MIN_RECORDING_DURATION_MS, 'send', 'completed'],
  ['voice', MIN_RECORDING_DURATION_MS - 1, 'send', 'tooShort'],
  ['voice', 2000, 'cancel', 'cancelled'],
  ['voice', 2000, 'interrupt', 'draft'],
  ['voice', 100, 'interrupt', 'cancelled'],
  ['circle', 2000, 'send', 'completed'],
  ['circle', 100, 'send', 'tooShort'],
  ['circle', 2000, 'interrupt', 'circleInterrupted'],
])(
  'ends a %s recording of %d ms with the reason %s as %s',
  async (kind, durationMs, reason, expectedType) => {
    const { recorder, result } = await startRecording(kind, durationMs);

    recorder.stopRecording(reason);

    expect((await result).type).toBe(expectedType);
  },
);

it('builds the waveform from the metered levels', async () => {
  const { recorder, audio, clock, result } = await startRecording('voice', 2400);
  audio.levelDb = -160;
  clock.advanceClock(2400);

  recorder.stopRecording('send');

  expect((await result).media.waveform).toEqual([...Array(24).fill(255), ...Array(24).fill(0)]);
});

it('continues a locked recording after the button is released', async () => {
  const { recorder, result } = await startRecording('voice', 1000);
  recorder.lockRecording();

  recorder.releaseButton('send');
  recorder.stopRecording('cancel');

  expect((await result).type).toBe('cancelled');
});

it('returns a draft when the system takes the microphone', async () => {
  const { audio, clock, result } = await startRecording('voice', 1000);

  audio.isRecording = false;
  clock.advanceClock(100);

  expect((await result).type).toBe('draft');
});

it('limits a circle to 60 seconds', async () => {
  const context = createRecorder();
  const recordVideo = jest.spyOn(context.camera.controls, 'recordVideo');
  const { recorder, result } = await startRecording('circle', 75_000, context);

  recorder.stopRecording('send');

  expect(recordVideo).toHaveBeenCalledWith(60_000);
  expect((await result).media.durationMs).toBe(60_000);
});

it('cancels a circle whose camera never becomes ready', async () => {
  const { recorder } = createRecorder();
  const result = recorder.recordMedia('circle');
  await waitForPhase(recorder, 'starting');

  recorder.stopRecording('cancel');

  expect((await result).type).toBe('cancelled');
});

it('does not open the microphone if the button is released during the permission request', async () => {
  const { recorder, audio } = createRecorder();
  audio.startRecording = jest.fn();
  const result = recorder.recordMedia('voice');

  recorder.releaseButton('send');
  await result;

  expect(audio.startRecording).not.toHaveBeenCalled();
});

it('is idle after the microphone fails to start', async () => {
  const { recorder, audio } = createRecorder();
  audio.isRecording = true;

  await expect(recorder.recordMedia('voice')).rejects.toThrow('already in use');

  expect(recorder.state.value).toBeNull();
});

it('leaks no device or file for any sequence of events', async () => {
  const steps = [
    ...['voice', 'circle'].map(
      (kind) =>
        ({ recorder }, results) =>
          results.push(recorder.recordMedia(kind)),
    ),
    ...['send', 'cancel', 'interrupt'].map(
      (reason) =>
        ({ recorder }) =>
          recorder.stopRecording(reason),
    ),
    ({ recorder }) => recorder.releaseButton('send'),
    ({ recorder }) => recorder.lockRecording(),
    ({ recorder, camera }) => recorder.attachCamera(camera.controls),
    ({ clock }) => clock.advanceClock(MIN_RECORDING_DURATION_MS),
  ];
  const events = fc.array(fc.tuple(fc.constantFrom(...steps), fc.nat(8)), { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(events, async (sequence) => {
      const context = createRecorder();
      const results = [];
      for (const [runStep, microtaskCount] of sequence) {
        runStep(context, results);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      }
      context.recorder.stopRecording('interrupt');
      const keptUris = (await Promise.all(results)).flatMap((result) => result.media?.uri ?? []);

      expect([...context.fileUris]).toEqual(keptUris);
      expect([context.audio.isRecording, context.camera.isRecording]).toEqual([false, false]);
      expect(context.clock.listTimerDelays()).toEqual([]);
    }),
    { seed: 1 },
  );
});
