/** In the order of the league filter. The ids overflow a JavaScript number. */
export const LEAGUE_IDS = Object.values({
  champions: '107254585505459304',
  masters: '109940824119741550',
  americas: '109974795266458277',
  emea: '106109559530232966',
  pacific: '109974804058058602',
  china: '111691194187846945',
  gameChangers: '109222784797127274',
});
