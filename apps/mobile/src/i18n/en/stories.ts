export const stories = {
  myStory: 'My story',
} as const;
