import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local and other special-purpose IP addresses, in either IP version. */
export function isPublicAddress(address: string): boolean {
  const parsedAddress = ipaddr.process(address);
  return (
    parsedAddress.range() === 'unicast' &&
    (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE))
  );
}
