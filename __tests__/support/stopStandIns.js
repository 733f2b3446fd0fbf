module.exports = () => global.standIns.forEach(standIn => standIn.stop());
