/** Returns a valid body for POST /pass. */
export function createPassRequest({ museums, ...cardOverrides } = {}) {
  return {
    card: {
      programs: ['NARM', 'ASTC'],
      homeMuseumName: 'Lakeside Museum of Art',
      memberNumber: '0048-2291',
      nameOnCard: 'Zoë Alvarez',
      expiry: '2027-12-31',
      ...cardOverrides,
    },
    museums: museums ?? [createPassMuseum()],
  };
}

export function createPassMuseum(overrides = {}) {
  return { name: 'City Science Hall', city: 'Dayton', lat: 39.7612, lon: -84.1934, ...overrides };
}
