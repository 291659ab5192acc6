function createRepositoryCredit(repository, contribution) {
  const [owner, name] = repository.split('/');
  return {
    name,
    description: `By ${owner}. ${contribution}`,
    url: `https://github.com/${repository}`,
  };
}

export const CREDIT_SECTIONS = [
  {
    title: 'Museums',
    credits: [
      createRepositoryCredit(
        'rg-code/museum-reciprocal-finder',
        'US programs and distance limits. MIT License.',
      ),
      {
        name: 'Institute of Museum and Library Services',
        description: 'US addresses and contacts, 2018. Public domain.',
        url: 'https://www.imls.gov',
      },
      {
        name: 'Statistics Canada',
        description:
          'Open Database of Cultural and Art Facilities, 2020. Contains information licensed under the Open Government Licence – Canada.',
        url: 'https://www.statcan.gc.ca',
      },
      createRepositoryCredit(
        'markhazleton/MuseumSpark',
        "Contacts, and hours from each museum's own website. MIT License.",
      ),
      createRepositoryCredit('jasonherngwang/astc-passport-map', 'Addresses and locations.'),
      createRepositoryCredit('Drjudd1989/reciprocal-membership-map', 'Addresses and locations.'),
      createRepositoryCredit('artsmia/reciprocal-museums', 'Addresses and locations.'),
      createRepositoryCredit('YSWen-sketch/philly-museums', 'Philadelphia museums.'),
    ],
    footnote:
      "Canadian programs come from NARM's and ASTC's listings. CAMM listings come from older public mentions and are marked as unconfirmed.",
  },
  {
    title: 'Maps, places and dates',
    credits: [
      {
        name: '© OpenStreetMap contributors',
        description:
          'Museum locations, and time zones through timezone-boundary-builder. Open Database License.',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'Natural Earth',
        description: 'Roads and the offline map. Public domain.',
        url: 'https://www.naturalearthdata.com',
      },
      {
        name: 'GeoNames',
        description: 'Town names and locations. CC BY 4.0.',
        url: 'https://www.geonames.org',
      },
      createRepositoryCredit('davglass/zipcodes', 'ZIP and postal codes. BSD License.'),
      createRepositoryCredit('commenthol/date-holidays', 'Public holidays. CC BY-SA 4.0.'),
      {
        name: 'Inter',
        description:
          'By the Inter Project Authors. Lettering on the offline map. SIL Open Font License.',
        url: 'https://github.com/rsms/inter',
      },
    ],
  },
];
