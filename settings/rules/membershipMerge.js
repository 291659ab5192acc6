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
function applyRenewal(currentMembership, renewal) {
  const { id, gradientIndex, createdAt } = currentMembership;
  if (!hasSameHomeMuseum(currentMembership, renewal))
    return { ...renewal, id, gradientIndex, createdAt };
  const { programs, memberNumber, nameOnCard, expiry } = renewal;
  return { ...currentMembership, programs, memberNumber, nameOnCard, expiry };
}

function mergeMembership(currentMembership, importedMembership) {
  const photoFields = createPhotoFields(
    (field) => currentMembership[field] ?? importedMembership[field],
  );
  if (importedMembership.expiry > currentMembership.expiry) {
    return { ...applyRenewal(currentMembership, importedMembership), ...photoFields };
  }
  const hasNewPhoto = PHOTO_FIELDS.some((field) => photoFields[field] !== currentMembership[field]);
  return hasNewPhoto ? { ...currentMembership, ...photoFields } : currentMembership;
}

/** Returns the union of both lists. A membership that the merge leaves as it is keeps its identity. */
export function mergeMemberships(currentMemberships, importedMemberships) {
  const importedIds = new Set(importedMemberships.map(({ id }) => id));
  const unmatchedMemberships = currentMemberships.filter(({ id }) => !importedIds.has(id));
  const membershipsById = new Map(
    currentMemberships.map((membership) => [membership.id, membership]),
  );

  for (const importedMembership of importedMemberships) {
    const currentMembership =
      membershipsById.get(importedMembership.id) ??
      membershipsById.get(
        unmatchedMemberships.find((candidate) => isSameCard(candidate, importedMembership))?.id,
      );
    const membership = currentMembership
      ? mergeMembership(currentMembership, importedMembership)
      : importedMembership;
    membershipsById.set(membership.id, membership);
  }
  return [...membershipsById.values()];
}
