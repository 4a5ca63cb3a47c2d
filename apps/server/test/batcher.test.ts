import { describe, expect, it } from 'vitest';
import { Batcher } from '../src/batcher';

/** The batcher doubles its inputs, and fails a batch that contains a negative input. */
function createRecordingBatcher(maxBatchSize = 10) {
  const batches = [];
  const batcher = new Batcher(maxBatchSize, async (inputs) => {
    batches.push(inputs);
    if (inputs.some((input) => input < 0)) throw new Error('negative input');
    return inputs.map((input) => input * 2);
  });
  const processInputs = (inputs) =>
    Promise.all(inputs.map((input) => batcher.processInput(input).catch((error) => error.message)));
  return { batches, processInputs };
}

describe('Batcher', () => {
  it('starts a batch synchronously when it is idle', async () => {
    const { batches, processInputs } = createRecordingBatcher();

    const outputs = processInputs([1]);

    expect(batches).toEqual([[1]]);
    await outputs;
  });

  it('groups the inputs that arrive during a batch, up to maxBatchSize', async () => {
    const { batches, processInputs } = createRecordingBatcher(3);

    await processInputs([1, 2, 3, 4, 5]);

    expect(batches).toEqual([[1], [2, 3, 4], [5]]);
  });

  it('resolves each input with its own output', async () => {
    expect(await createRecordingBatcher().processInputs([1, 2, 3])).toEqual([2, 4, 6]);
  });

  it('rejects only the input that fails its batch', async () => {
    expect(await createRecordingBatcher().processInputs([1, 2, -1, 3])).toEqual([2, 4, 'negative input', 6]);
  });

  it('processes new inputs after a failure', async () => {
    const { processInputs } = createRecordingBatcher();
    await processInputs([-1]);

    expect(await processInputs([1])).toEqual([2]);
  });
});
