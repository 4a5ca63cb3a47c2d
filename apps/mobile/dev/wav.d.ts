declare module '*.wav' {
  /** The id of the sound in Metro's asset registry. */
  const soundId: number;
  export default soundId;
}
