export { DefaultAudienceScreen as default } from '../../../features/stories/audience/DefaultAudience';
