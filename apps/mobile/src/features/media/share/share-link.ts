/** expo-sharing opens `<scheme>://expo-sharing` on iOS and on Android when media is shared into the app. */
export function redirectShareLink({ path }: { path: string }): string {
  return /^[\w.+-]+:\/\/expo-sharing\/?$/.test(path) ? '/share' : path;
}
