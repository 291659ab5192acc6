const RESIDENCE_PROGRAMS = ['AHS', 'ASTC'];

/** True for a program that measures an exclusion radius from the member's residence. */
export function isResidenceProgram(program) {
  return RESIDENCE_PROGRAMS.includes(program);
}
