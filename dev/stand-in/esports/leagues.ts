import type { Text } from '../world/text';

/** The ids are the real leagues'; a league without teams has no running tournament. */
const DEFINITIONS: [id: string, name: Text, teamNames: string[]][] = [
  [
    '106109559530232966',
    'EMEA',
    ['Harbour Foxes', 'Nordlys', 'Team Almanac', 'Copper Owls'],
  ],
  [
    '109974795266458277',
    'Americas|Amerika|Américas|Américas|アメリカ|อเมริกา',
    ['Mesa Coyotes', 'Onda Sul', 'Lakeshore Five', 'Red Cactus'],
  ],
  [
    '109974804058058602',
    'Pacific|Pasifik|Pacífico|Pacífico|パシフィック|แปซิฟิก',
    ['Monsoon Club', 'Kumo Works', 'Jade Herons', 'Tiga Naga'],
  ],
  [
    '111691194187846945',
    'China|Tiongkok|China|China|中国|จีน',
    ['Lantern Guard', 'Silk Comets', 'West Gate', 'Bamboo Engine'],
  ],
  ['107254585505459304', 'Champions', []],
  ['109940824119741550', 'Masters', []],
  ['109222784797127274', 'Game Changers Championship', []],
];

export const LEAGUES = DEFINITIONS.map(([id, name, teamNames], index) => {
  // Like the real ones, these ids overflow a JavaScript number.
  const createId = (suffix: number) =>
    `11522334455667${index}${String(suffix).padStart(3, '0')}`;
  return {
    id,
    name,
    index,
    createId,
    tournamentId: createId(1),
    stageId: createId(2),
    sectionId: createId(3),
    teams: teamNames.map((teamName, teamIndex) => {
      const teamId = createId(10 + teamIndex);
      return {
        ID: teamId,
        Name: teamName,
        Code: teamName.slice(0, 3).toUpperCase(),
        BaseImageURL: `http://static.lolesports.com/teams/${teamId}.png`,
      };
    }),
  };
});

export type League = (typeof LEAGUES)[number];
