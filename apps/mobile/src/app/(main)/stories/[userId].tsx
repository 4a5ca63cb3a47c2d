export { StoryViewerScreen as default } from '../../../features/stories/viewer/StoryViewerScreen';
