export function createFakeBackgroundWork() {
  const backgroundWork = {
    isUploadServiceActive: false,
    /** Runs the registered task, as the operating system would. */
    runFlushTask: undefined,
    setUploadServiceActive(isActive) {
      backgroundWork.isUploadServiceActive = isActive;
    },
    async registerFlushTask(flushOutbox) {
      backgroundWork.runFlushTask = flushOutbox;
    },
  };
  return backgroundWork;
}
