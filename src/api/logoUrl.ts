export const getLogoUrl = (serverUrl: string, logoId: string) =>
  `${serverUrl}/v1/logos/${logoId}`;
