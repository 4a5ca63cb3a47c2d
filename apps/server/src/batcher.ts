interface QueueEntry<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs one batch at a time, in arrival order. The inputs that arrive while a batch runs form the next
 * batch, so an idle batcher adds no delay. processBatch must be atomic and return one output per input.
 */
export class Batcher<Input, Output> {
  private readonly queue: QueueEntry<Input, Output>[] = [];
  private isRunning = false;

  constructor(
    private readonly maxBatchSize: number,
    private readonly processBatch: (inputs: Input[]) => Promise<Output[]>,
  ) {}

  processInput(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      this.queue.push({ input, resolve, reject });
      if (!this.isRunning) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isRunning = true;
    while (this.queue.length > 0) await this.runBatch(this.queue.splice(0, this.maxBatchSize));
    this.isRunning = false;
  }

  private async runBatch(entries: QueueEntry<Input, Output>[]): Promise<void> {
    try {
      await this.resolveEntries(entries);
    } catch {
      // Each input is retried alone, so that an error reaches only the input that causes it.
      for (const entry of entries) await this.resolveEntries([entry]).catch(entry.reject);
    }
  }

  private async resolveEntries(entries: QueueEntry<Input, Output>[]): Promise<void> {
    const outputs = await this.processBatch(entries.map((entry) => entry.input));
    // Deferring the callers lets the next batch start first, so the database works while they do.
    setImmediate(() => outputs.forEach((output, index) => entries[index]?.resolve(output)));
  }
}
