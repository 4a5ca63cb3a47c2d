declare module '*.webp' {
  /** The id of the image in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
