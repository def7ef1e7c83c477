import type { Layout } from '@/engine/configuration';
import type { ColumnProfile } from '@/engine/views/column-profiles';
import type { ColumnRole } from '@/engine/views/column-roles';

type ProfilePredicate = (profile: ColumnProfile) => boolean;

const isText: ProfilePredicate = (profile) => profile.type === 'text' && !profile.isLink;
const isFilledText: ProfilePredicate = (profile) => isText(profile) && !profile.isEmpty;
const isDate: ProfilePredicate = (profile) => profile.type === 'date';
const isCheckbox: ProfilePredicate = (profile) => profile.type === 'boolean';
const isQuantity: ProfilePredicate = (profile) => profile.isQuantity;
const isCategory: ProfilePredicate = (profile) => profile.isCategory;

function requireRole(role: ColumnRole, predicate: ProfilePredicate): ProfilePredicate {
  return (profile) => predicate(profile) && profile.hasRole(role);
}

const TITLE: readonly ProfilePredicate[] = [
  requireRole(
    'title',
    (profile) => isText(profile) && !profile.isCategory && !profile.hasRole('identifier'),
  ),
  requireRole('title', (profile) => isText(profile) && !profile.hasRole('identifier')),
  requireRole('description', isFilledText),
  (profile) => isFilledText(profile) && !profile.isCategory && !profile.hasRole('identifier'),
  isFilledText,
  isText,
];
const DATE = [requireRole('dueDate', isDate), isDate];
const isMoney: ProfilePredicate = (profile) => profile.isMoney && !profile.hasRole('maximum');
const QUANTITY: readonly ProfilePredicate[] = [
  (profile) => isMoney(profile) && profile.isAdditive,
  isMoney,
  (profile) => profile.isQuantity && !profile.hasRole('maximum') && !profile.hasRole('rating'),
  (profile) => profile.isQuantity && !profile.hasRole('rating'),
  isQuantity,
];
const isNamedCategory = requireRole('category', isText);
const isNamedStatus = requireRole('status', isText);

/** By slot name, or by `layout.slot` where one layout differs. The best predicate comes first. */
const PREFERENCES: Partial<Record<string, readonly ProfilePredicate[]>> = {
  title: TITLE,
  subtitle: [isFilledText],
  value: [
    requireRole('dueDate', isDate),
    isMoney,
    (profile) => profile.renderType === 'rating',
    isDate,
    isQuantity,
  ],
  checkbox: [requireRole('done', isCheckbox), isCheckbox],
  image: [(profile) => profile.type === 'image'],
  date: DATE,
  front: [requireRole('front', isText), ...TITLE],
  back: [requireRole('back', isText), isFilledText, (profile) => !profile.isEmpty],
  x: [
    // A bank export lists the type of payment before the category.
    (profile) => isNamedCategory(profile) && !profile.hasRole('type'),
    isNamedCategory,
    isNamedStatus,
    isCategory,
    requireRole('title', isText),
    isDate,
    ...TITLE,
  ],
  y: QUANTITY,
  kanbanColumn: [
    isNamedStatus,
    isNamedCategory,
    isCategory,
    isCheckbox,
    (profile) => profile.hasRepeats,
  ],
  max: [requireRole('maximum', isQuantity)],
  'gauge.value': [...QUANTITY, isCheckbox],
  'qrCode.value': [
    (profile) => profile.isLink && profile.type !== 'image',
    requireRole('link', isFilledText),
    (profile) => isFilledText(profile) && !profile.isCategory,
  ],
};

/** Returns the first candidate that best suits a named slot, or null when none suits it. */
export function findColumnForSlot(
  layout: Layout,
  slotName: string,
  candidates: readonly ColumnProfile[],
): ColumnProfile | null {
  for (const predicate of PREFERENCES[`${layout}.${slotName}`] ?? PREFERENCES[slotName] ?? []) {
    const profile = candidates.find(predicate);
    if (profile) {
      return profile;
    }
  }
  return null;
}
