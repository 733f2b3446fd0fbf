import { actsSchema } from '../../../src/modules/catalogue/schema/gameplay';

test.each([
  ['ACT III', 'Act III'],
  ['アクトIII', 'アクトIII'],
])('keeps the numeral of "%s" in upper case', (displayName, expected) => {
  const [act] = actsSchema.parse({
    data: [{ uuid: 'act', type: 'EAresSeasonType::Act', displayName }],
  });

  expect(act.name).toBe(expected);
});
