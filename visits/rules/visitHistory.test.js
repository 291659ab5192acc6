import { createMuseum } from '../../test/support/fixtures.js';
import { createVisit } from '../../test/support/visitFixtures.js';
import { getVisitTotals, groupVisitsByMonth } from './visitHistory.js';

test('groups visits by year and month, newest first', () => {
  const visits = ['2026-01-31', '2027-01-01', '2027-01-05'].map((localDate) =>
    createVisit({ localDate }),
  );

  const items = groupVisitsByMonth(visits).map(({ month, localDate }) => month ?? localDate);

  expect(items).toEqual(['2027-01', '2027-01-05', '2027-01-01', '2026-01', '2026-01-31']);
});

test('counts a delisted museum but no region for it', () => {
  const museums = [createMuseum(), createMuseum({ id: 'toronto', region: 'ON', country: 'CA' })];
  const visits = [
    createVisit(),
    createVisit({ localDate: '2026-03-01' }),
    createVisit({ museumId: 'toronto' }),
    createVisit({ museumId: 'delisted' }),
  ];

  expect(getVisitTotals(visits, museums)).toEqual({
    museumCount: 3,
    visitCount: 4,
    regionCount: 2,
    hasProvinces: true,
  });
});
