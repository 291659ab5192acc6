import fc from 'fast-check';

const textArbitrary = fc.oneof(fc.string({ maxLength: 220 }), fc.string({ unit: 'binary' }));
const addJsonAlternative = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 6 }, { arbitrary: fc.jsonValue(), weight: 1 });
const createRecordArbitrary = (fields) =>
  addJsonAlternative(
    fc.record(
      Object.fromEntries(
        Object.entries(fields).map(([key, value]) => [key, addJsonAlternative(value)]),
      ),
    ),
  );
const pointFields = {
  lat: fc.double({ min: 25, max: 55 }),
  lon: fc.double({ min: -125, max: -65 }),
};
const pointArbitrary = fc.oneof(
  createRecordArbitrary(pointFields),
  createRecordArbitrary({ lat: fc.double(), lon: fc.double() }),
);
const passBodyArbitrary = createRecordArbitrary({
  card: createRecordArbitrary({
    programs: fc.constant(['NARM', 'NARM']),
    homeMuseumName: textArbitrary,
    memberNumber: textArbitrary,
    nameOnCard: textArbitrary,
    expiry: fc.constantFrom('0000-01-01', '9999-12-31', '2027-02-29'),
  }),
  museums: fc.array(
    createRecordArbitrary({ name: textArbitrary, city: textArbitrary, ...pointFields }),
    { maxLength: 1 },
  ),
});
const createPostArbitrary = (url, bodyArbitrary) =>
  bodyArbitrary.map((body) => ({
    method: 'POST',
    url,
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  }));
const queryPartArbitrary = fc.oneof(
  fc.constantFrom('60601', 'K0A', 'st', ',', 'IL', 'USA', '12', 'constructor', '__proto__'),
  textArbitrary,
);

/** Generators of valid, nearly valid and malformed `app.inject` options, by description. */
export const requestArbitraries = {
  '/geocode queries': fc
    .array(queryPartArbitrary, { maxLength: 4 })
    .map((parts) => ({ url: '/geocode', query: { q: parts.join(' ') } })),
  '/route bodies': createPostArbitrary(
    '/route',
    createRecordArbitrary({ start: pointArbitrary, end: pointArbitrary }),
  ),
  '/pass bodies': createPostArbitrary('/pass', passBodyArbitrary),
  'methods, headers and bytes on every endpoint': fc.record({
    method: fc.constantFrom('GET', 'HEAD', 'POST', 'PUT', 'DELETE', 'OPTIONS'),
    url: fc
      .tuple(
        fc.constantFrom('/health', '/geocode', '/museums', '/route', '/pass'),
        fc.constantFrom('', '?', '?q=%', '?q[]=1', '/%zz'),
      )
      .map((parts) => parts.join('')),
    headers: fc.record(
      {
        'content-type': fc.oneof(fc.constant('application/json'), fc.string()),
        'accept-encoding': fc.string(),
        'if-none-match': fc.string(),
      },
      { requiredKeys: [] },
    ),
    body: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  }),
};
