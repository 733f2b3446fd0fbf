export const LiveBanner = () => null;
