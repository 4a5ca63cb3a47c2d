export interface SettingsTables {
  /** The deleted accounts that have not left their groups and channels yet. */
  accountDeletions: { userId: string };
}
