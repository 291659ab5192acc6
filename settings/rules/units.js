export const UNIT_LABELS = { mi: 'Miles', km: 'Kilometres' };
