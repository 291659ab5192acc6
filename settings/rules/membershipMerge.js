import { normalizeText } from '../../common/rules/text.js';
import { CARD_SIDES } from '../../memberships/rules/cardSides.js';

const PHOTO_FIELDS = CARD_SIDES.map(({ field }) => field);

function createPhotoFields(getFileName) {
  return Object.fromEntries(PHOTO_FIELDS.map((field) => [field, getFileName(field)]));
}

export function listPhotoFileNames(memberships) {
  return memberships
    .flatMap((membership) => PHOTO_FIELDS.map((field) => membership[field]))
    .filter(Boolean);
}

/** Replaces each photo file name with its value in the Map `fileNames`, or removes it. */
export function renamePhotos(memberships, fileNames) {
  return memberships.map((membership) => ({
    ...membership,
    ...createPhotoFields((field) => fileNames.get(membership[field])),
  }));
}

// `normalizeText` reduces text in a non-Latin script to the empty string.
function getComparisonKey(text) {
  return normalizeText(text).replaceAll(' ', '') || text;
}

function hasSameText(first, second, field) {
  return getComparisonKey(first[field]) === getComparisonKey(second[field]);
}

function hasSameHomeMuseum(first, second) {
  if (first.homeMuseumId && second.homeMuseumId) return first.homeMuseumId === second.homeMuseumId;
  return hasSameText(first, second, 'homeMuseumName');
}

// The cards of one household share a member number and differ by name.
function isSameCard(first, second) {
  return (
    hasSameText(first, second, 'memberNumber') &&
    hasSameText(first, second, 'nameOnCard') &&
    hasSameHomeMuseum(first, second)
  );
}

// Programs come from one card only: a union could extend a program that the renewal dropped.
function applyRenewal(current, renewal) {
  const { id, gradientIndex, createdAt } = current;
  if (!hasSameHomeMuseum(current, renewal)) return { ...renewal, id, gradientIndex, createdAt };
  const { programs, memberNumber, nameOnCard, expiry } = renewal;
  return { ...current, programs, memberNumber, nameOnCard, expiry };
}

function mergeMembership(current, imported) {
  const photoFields = createPhotoFields((field) => current[field] ?? imported[field]);
  if (imported.expiry > current.expiry) {
    return { ...applyRenewal(current, imported), ...photoFields };
  }
  const hasNewPhoto = PHOTO_FIELDS.some((field) => photoFields[field] !== current[field]);
  return hasNewPhoto ? { ...current, ...photoFields } : current;
}

/** Returns the union of both lists. A membership that the merge leaves as it is keeps its identity. */
export function mergeMemberships(currentMemberships, importedMemberships) {
  const importedIds = new Set(importedMemberships.map(({ id }) => id));
  const unmatchedMemberships = currentMemberships.filter(({ id }) => !importedIds.has(id));
  const membershipsById = new Map(currentMemberships.map((current) => [current.id, current]));

  for (const imported of importedMemberships) {
    const current =
      membershipsById.get(imported.id) ??
      membershipsById.get(unmatchedMemberships.find((other) => isSameCard(other, imported))?.id);
    const membership = current ? mergeMembership(current, imported) : imported;
    membershipsById.set(membership.id, membership);
  }
  return [...membershipsById.values()];
}
