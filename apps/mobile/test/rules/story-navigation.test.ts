import fc from 'fast-check';
import { findStartStory, findStepTarget } from '../../src/features/stories/viewer/story-navigation';

/** Each entry of viewedFlagsByAuthor lists isViewed for the stories of one author. */
function buildPlaylist(viewedFlagsByAuthor) {
  const authorIds = viewedFlagsByAuthor.map((_flags, index) => `author${index}`);
  const stories = authorIds.flatMap((authorId, authorIndex) =>
    viewedFlagsByAuthor[authorIndex].map((isViewed, index) => ({
      id: `${authorId}-${index}`,
      authorId,
      isViewed,
      createdAt: index,
    })),
  );
  return { authorIds, stories };
}

it('plays every unwatched story exactly once, in order', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.boolean())).map(buildPlaylist), (playlist) => {
      const playedStories = [];
      let story = findStartStory(playlist, playlist.authorIds);
      for (; story; story = findStepTarget(playlist, story, 'nextStory')) playedStories.push(story);

      const isUnwatched = ({ isViewed }) => !isViewed;
      expect(playedStories.filter(isUnwatched)).toEqual(playlist.stories.filter(isUnwatched));
    }),
    { seed: 1 },
  );
});

it("moves to the next author's first unwatched story", () => {
  const playlist = buildPlaylist([
    [false, false],
    [true, false],
  ]);

  expect(findStepTarget(playlist, playlist.stories[0], 'nextAuthor').id).toBe('author1-1');
});

it('stays on the first story when stepping back', () => {
  const playlist = buildPlaylist([[false]]);

  expect(findStepTarget(playlist, playlist.stories[0], 'previousStory').id).toBe('author0-0');
});

it('continues after a story that has left the playlist', () => {
  const playlist = buildPlaylist([[true, true, true]]);
  const [removedStory] = playlist.stories.splice(1, 1);

  expect(findStepTarget(playlist, removedStory, 'nextStory').id).toBe('author0-2');
});
