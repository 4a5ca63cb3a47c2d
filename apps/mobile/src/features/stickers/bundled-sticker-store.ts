import { animalsPack } from './packs/animals';
import { facesPack } from './packs/faces';
import { lovePack } from './packs/love';
import { partyPack } from './packs/party';
import { createStickerStore } from './sticker-store';

export const bundledStickerStore = createStickerStore([facesPack, animalsPack, partyPack, lovePack]);
