import ipaddr from 'ipaddr.js';

/** The key of a per-client limit. One IPv6 subscriber holds a whole /64, so that is one client. */
export function getClientKey({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
