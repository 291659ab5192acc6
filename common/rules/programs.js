export const PROGRAMS = {
  NARM: {
    name: 'North American Reciprocal Museum Association',
    directoryUrl: 'https://narmassociation.org/',
  },
  ROAM: {
    name: 'Reciprocal Organization of Associated Museums',
    directoryUrl: 'https://sites.google.com/site/roammuseums/',
  },
  CAMM: {
    name: 'Council of American Maritime Museums',
    directoryUrl: 'https://councilofamericanmaritimemuseums.org/membership/',
  },
  AHS: {
    name: 'American Horticultural Society',
    directoryUrl: 'https://ahsgardening.org/',
  },
  ASTC: {
    name: 'ASTC Travel Passport Program',
    directoryUrl: 'https://www.astc.org/passport',
  },
};

export const PROGRAM_CODES = Object.keys(PROGRAMS);
