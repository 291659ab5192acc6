function getMaxRadiusKm({ exclusions }, program) {
  const programExclusions = exclusions.filter((exclusion) => exclusion.program === program);
  return Math.max(0, ...programExclusions.map(({ radiusKm }) => radiusKm));
}

function listConflicts(museum, duplicate) {
  return museum.programs
    .filter((program) => getMaxRadiusKm(museum, program) < getMaxRadiusKm(duplicate, program))
    .map((program) => ({ museum, duplicate, program }));
}

function markBenefits(museum, conflicts) {
  const hasConflict = ({ program }) =>
    conflicts.some((conflict) => conflict.museum === museum && conflict.program === program);
  const benefits = museum.benefits.map((benefit) =>
    hasConflict(benefit) ? { ...benefit, isUnconfirmed: true } : benefit,
  );
  return { ...museum, benefits };
}

/**
 * Marks a roster-only museum's listing unconfirmed if a probable duplicate has a larger exclusion
 * radius for that program. If the two are one museum, the listing would show a wrong "Covered".
 */
export function markConflictingDuplicates({ museums, duplicatePairs, catalogIds }) {
  const conflicts = duplicatePairs
    .flatMap(([first, second]) => [
      ...listConflicts(first, second),
      ...listConflicts(second, first),
    ])
    .filter(({ museum }) => !catalogIds.has(museum.id));
  return {
    museums: museums.map((museum) => markBenefits(museum, conflicts)),
    warnings: conflicts.map(
      ({ museum, duplicate, program }) =>
        `"${museum.name}" [${museum.id}] lacks the ${program} exclusion of its probable ` +
        `duplicate ${duplicate.id}. Its ${program} listing is marked unconfirmed.`,
    ),
  };
}
