const localName = /^[^.:]+$|\.(localhost|local|lan|internal|home\.arpa)$/;
const localIpv4 =
  /^(0|10|127|169\.254|192\.168|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/;
const localIpv6 = /^\[(::1|f[cd][0-9a-f]{2}:.*|fe[89ab][0-9a-f]:.*)\]$/;

/** Whether a URL points at this machine or a private network, which someone elsewhere cannot reach. */
export const isLocalAddress = (url: string) => {
  const host =
    /^\w+:\/\/(?:[^/@]*@)?(\[[^\]]*\]|[^/:?#]*)/.exec(url.toLowerCase())?.[1] ??
    '';
  // A bare number is another spelling of an IPv4 address.
  if (/^(\d+|0x[0-9a-f]+)$/.test(host)) return false;
  return [localName, localIpv4, localIpv6].some((pattern) =>
    pattern.test(host),
  );
};
