import type { FieldCategory } from './fields';
import type glyphs from './icon-glyphs.json';
import type { Fit, ProfileKind, RecordType } from './records';
import type { Tone } from './theme';

/** After naming a further MaterialCommunityIcons icon in code, run `npm run generate:icon-font`. */
export type IconName = keyof typeof glyphs;

export type Appearance = { icon: IconName; tone: Tone };

export const RECORD_TYPE_APPEARANCES: Record<RecordType, Appearance> = {
  tops: { icon: 'tshirt-crew', tone: 'blue' },
  bottoms: { icon: 'hanger', tone: 'blue' },
  shoes: { icon: 'shoe-sneaker', tone: 'orange' },
  ring: { icon: 'ring', tone: 'rose' },
  glasses: { icon: 'glasses', tone: 'teal' },
  bra: { icon: 'lingerie', tone: 'rose' },
  other: { icon: 'tag', tone: 'amber' },
  haircut: { icon: 'content-cut', tone: 'green' },
  colour: { icon: 'palette', tone: 'green' },
  perm: { icon: 'hair-dryer', tone: 'green' },
  nails: { icon: 'hand-back-right', tone: 'rose' },
  lashes: { icon: 'eye', tone: 'teal' },
  outfit: { icon: 'wardrobe', tone: 'blue' },
};

export const FIELD_CATEGORY_APPEARANCES: Record<FieldCategory, Appearance> = {
  body: { icon: 'tape-measure', tone: 'blue' },
  feet: { icon: 'shoe-print', tone: 'orange' },
  hands: { icon: 'ring', tone: 'rose' },
  eyes: { icon: 'glasses', tone: 'teal' },
  drinks: { icon: 'cup', tone: 'amber' },
  food: { icon: 'silverware-fork-knife', tone: 'green' },
  basics: { icon: 'card-account-details', tone: 'blue' },
  travel: { icon: 'airplane', tone: 'teal' },
  documents: { icon: 'passport', tone: 'red' },
};

export const FIT_APPEARANCES: Record<Fit, Appearance> = {
  tooTight: { icon: 'arrow-collapse-horizontal', tone: 'red' },
  slightlyTight: { icon: 'arrow-collapse-right', tone: 'amber' },
  justRight: { icon: 'check', tone: 'green' },
  slightlyLoose: { icon: 'arrow-expand-right', tone: 'amber' },
  tooLoose: { icon: 'arrow-expand-horizontal', tone: 'red' },
};

export const PROFILE_KIND_APPEARANCES: Record<ProfileKind, Appearance> = {
  self: { icon: 'account-circle', tone: 'orange' },
  partner: { icon: 'heart', tone: 'rose' },
  child: { icon: 'teddy-bear', tone: 'amber' },
  parent: { icon: 'account-heart', tone: 'blue' },
  friend: { icon: 'account-multiple', tone: 'teal' },
  pet: { icon: 'paw', tone: 'green' },
  other: { icon: 'account', tone: 'blue' },
};
