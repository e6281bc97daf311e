/** Sentences that the product promises word for word. */
export const messages = {
  wrongCredentials: 'Wrong email or password',
  noSessions: 'No sessions yet',
  locationUnavailable: 'Location unavailable — enter address',
  linksNeedConnection: "You're offline — links need a connection",
  linkUnavailable: 'This link is no longer available',
  storageFull: 'Storage full',
} as const;
