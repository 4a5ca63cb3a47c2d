export function createFakeMediaExporter() {
  const exporter = {
    hasGalleryPermission: true,
    sharedFiles: [],
    openedFiles: [],
    copiedImages: [],
    savedFiles: [],
    shareFile: async (file) => void exporter.sharedFiles.push(file),
    openFile: async (file) => void exporter.openedFiles.push(file),
    copyImage: async (file) => void exporter.copiedImages.push(file),
    async saveToGallery(file) {
      if (exporter.hasGalleryPermission) exporter.savedFiles.push(file);
      return exporter.hasGalleryPermission;
    },
  };
  return exporter;
}
