import type { LucideIcon } from 'lucide-react-native';
import Balloon from 'lucide-react-native/icons/balloon';
import Bubbles from 'lucide-react-native/icons/bubbles';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Rocket from 'lucide-react-native/icons/rocket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spotlight from 'lucide-react-native/icons/spotlight';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { t } from '../../i18n/translate';
import { balloons, confetti, fireworks, hearts } from './definitions/celebration';
import { fire, flower, rainbow, snow, storm } from './definitions/nature';
import { bounce, bubbles, lasers, music } from './definitions/party';
import { galaxy, meteors, rocket } from './definitions/space';
import type { EffectDefinition } from './particles';

// Messages store index + 1 as their effect, so the order must not change.
const CATALOG = [
  { key: 'confetti', icon: PartyPopper, definition: confetti },
  { key: 'balloons', icon: Balloon, definition: balloons },
  { key: 'fireworks', icon: Sparkles, definition: fireworks },
  { key: 'hearts', icon: Heart, definition: hearts },
  { key: 'lasers', icon: Spotlight, definition: lasers },
  { key: 'music', icon: Music, definition: music },
  { key: 'bubbles', icon: Bubbles, definition: bubbles },
  { key: 'bounce', icon: Volleyball, definition: bounce },
  { key: 'snow', icon: Snowflake, definition: snow },
  { key: 'storm', icon: CloudLightning, definition: storm },
  { key: 'rainbow', icon: Rainbow, definition: rainbow },
  { key: 'flower', icon: Flower, definition: flower },
  { key: 'fire', icon: Flame, definition: fire },
  { key: 'meteors', icon: MoonStar, definition: meteors },
  { key: 'rocket', icon: Rocket, definition: rocket },
  { key: 'galaxy', icon: Orbit, definition: galaxy },
] as const;

export const EFFECTS = CATALOG.map((_, index) => index + 1);

export type EffectKey = (typeof CATALOG)[number]['key'];

export function getEffectByKey(effectKey: EffectKey): number {
  return CATALOG.findIndex(({ key }) => key === effectKey) + 1;
}

function getCatalogEntry(effect: number): (typeof CATALOG)[number] {
  const entry = CATALOG[effect - 1];
  if (!entry) throw new RangeError(`effect ${effect} is out of range: expected 1 to ${CATALOG.length}`);
  return entry;
}

export function getEffectName(effect: number): string {
  return t(`effects.names.${getCatalogEntry(effect).key}`);
}

export function getEffectIcon(effect: number): LucideIcon {
  return getCatalogEntry(effect).icon;
}

export function getEffectDefinition(effect: number): EffectDefinition {
  return getCatalogEntry(effect).definition;
}
