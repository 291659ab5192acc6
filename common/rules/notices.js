export const CONFIRM_NOTICE =
  'Details, hours and benefits can change. Confirm with the museum before you visit.';

export const NO_AFFILIATION_NOTICE =
  'Rotunda is not affiliated with or endorsed by NARM, ROAM, CAMM, AHS, ASTC, Apple, Google or any museum.';
