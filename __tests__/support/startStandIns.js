const { startStandIn } = require('../../dev/stand-in/startStandIn');

/** Starts one stand-in per jest worker; one per test file would cost two seconds each. */
module.exports = async ({ maxWorkers }) => {
  global.standIns = await Promise.all(
    Array.from({ length: maxWorkers }, () => startStandIn()),
  );
  process.env.STAND_IN_URLS = global.standIns.map(({ url }) => url).join(' ');
};
