/** Maps an HTTPS URL to the stand-in address that serves it. */
export const toStandInUrl = (standInUrl: string, httpsUrl: string) =>
  httpsUrl.replace(/^https:\/\//, `${standInUrl}/hosts/`);
