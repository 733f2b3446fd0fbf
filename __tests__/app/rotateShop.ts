/** Rotates the stand-in's shops and moves the app's clock along, as the passing of time would. */
export const rotateShop = async ({ standIn }, services, forcedOffer = {}) => {
  await standIn.rotateShop(forcedOffer);
  services.clock.setServerTime(await standIn.getTime());
  await standIn.clearRequests();
};
