export const LOGO_VIEW_BOX_SIZE = 100;

/** SVG path of the Rotunda mark: finial, dome, entablature, four columns and base. */
export const LOGO_PATH = [
  'M47 7a3 3 0 0 1 6 0v8h-6z',
  'M16 46a34 32 0 0 1 68 0z',
  'M13 50h74a3 3 0 0 1 0 6H13a3 3 0 0 1 0-6z',
  ...[18, 36.5, 55, 73.5].map((x) => `M${x} 62q0-2 2-2h4.5q2 0 2 2v22q0 2-2 2h-4.5q-2 0-2-2z`),
  'M9.5 90h81a3.5 3.5 0 0 1 0 7h-81a3.5 3.5 0 0 1 0-7z',
].join('');
