import ipaddr from 'ipaddr.js';

// Some proxies append the source port to X-Forwarded-For, and it changes with each connection.
const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address: one device holds a whole /64. */
export function getNetworkId(ipAddress = '') {
  const host = ipAddress.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}
