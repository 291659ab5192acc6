import { z } from 'zod';
import { formatDate } from '../../common/rules/format.js';
import { pointSchema } from '../../common/rules/pointSchema.js';
import { PROGRAM_CODES } from '../../common/rules/programs.js';
import { normalizeText } from '../../common/rules/text.js';
import { MAX_PLACE_QUERY_LENGTH } from '../../map/rules/placeSchema.js';
import { searchMuseums } from '../../museums/rules/search.js';
import { cardSchema } from './cardSchema.js';
import { getListedHomeFields, getUnlistedHomeFields } from './homeLocation.js';
import { EMPTY_LOCALITY, normalizeLocality } from './locality.js';
import { isResidenceProgram } from './residencePrograms.js';

const NAME_CANDIDATE_COUNT = 20;
const PLACE_LENGTH_MESSAGE = `Use ${MAX_PLACE_QUERY_LENGTH} characters or fewer.`;
const EMPTY_CARD = {
  programs: [],
  homeMuseumName: '',
  memberNumber: '',
  nameOnCard: '',
  expiry: '',
};

const localitySchema = pointSchema.partial().extend({ label: z.string().trim() });
const homeMuseumSchema = pointSchema.partial().extend({
  id: z.string(),
  name: z.string().optional(),
  locationPrecision: z.string().optional(),
});

/** Validates the town and the residence only while the form shows them. */
function checkLocalities({ homeMuseumName, homeMuseum, homeTown, programs, residence }, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (homeMuseumName && !homeMuseum) {
    if (!homeTown.label) addIssue('homeTown', "Enter your museum's town.");
    if (homeTown.label.length > MAX_PLACE_QUERY_LENGTH) addIssue('homeTown', PLACE_LENGTH_MESSAGE);
  }
  if (programs.some(isResidenceProgram) && residence.label.length > MAX_PLACE_QUERY_LENGTH) {
    addIssue('residence', PLACE_LENGTH_MESSAGE);
  }
}

/** `minimumExpiry` is an ISO date. `homeMuseum` is null for a museum outside the dataset. */
export function createMembershipFormSchema(minimumExpiry) {
  return cardSchema
    .extend({
      expiry: cardSchema.shape.expiry.refine(
        (expiry) => expiry >= minimumExpiry,
        `Choose ${formatDate(minimumExpiry)} or later. A card can't expire before the day it's added.`,
      ),
      homeMuseum: homeMuseumSchema.nullable(),
      homeTown: localitySchema,
      residence: localitySchema,
    })
    .superRefine(checkLocalities);
}

/** Returns the form's values for `membership`, or for a new one if it is undefined. */
export function createFormValues(membership = EMPTY_CARD, residence = EMPTY_LOCALITY) {
  const { programs, homeMuseumName, memberNumber, nameOnCard, expiry } = membership;
  const { homeMuseumId: id, homeTown, homeLat: lat, homeLon: lon } = membership;
  return {
    programs,
    homeMuseumName,
    memberNumber,
    nameOnCard,
    expiry,
    homeMuseum: id ? { id, lat, lon, locationPrecision: membership.homeLocationPrecision } : null,
    homeTown: homeTown ? { label: homeTown, lat, lon } : EMPTY_LOCALITY,
    residence,
  };
}

/** Returns the stored membership fields for validated form `values`. */
export function getMembershipFields(values) {
  const homeFields = values.homeMuseum
    ? getListedHomeFields(values.homeMuseum)
    : getUnlistedHomeFields(values.homeTown);
  // A name typed in full is stored as the dataset spells it, like one that was picked.
  const homeMuseumName = values.homeMuseum?.name ?? values.homeMuseumName;
  return { ...cardSchema.parse(values), homeMuseumName, ...homeFields };
}

/** Returns the settings changes for validated form `values`. A hidden residence field has none. */
export function getSettingsChanges({ programs, residence }) {
  return programs.some(isResidenceProgram) ? { residence: normalizeLocality(residence) } : {};
}

/** Adds `program` to `programs` or removes it, and returns the codes in their standard order. */
export function toggleProgram(programs, program) {
  return PROGRAM_CODES.filter((code) => programs.includes(code) !== (code === program));
}

function getNameKey(name) {
  return normalizeText(name).replace(/^the /, '');
}

/** Returns the museum whose full name is `text`, or undefined if none or several have that name. */
export function findMuseumByName(museums, text) {
  const nameKey = getNameKey(text);
  const matches = searchMuseums(museums, nameKey, { limit: NAME_CANDIDATE_COUNT }).filter(
    ({ name, otherNames = [] }) => [name, ...otherNames].map(getNameKey).includes(nameKey),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
