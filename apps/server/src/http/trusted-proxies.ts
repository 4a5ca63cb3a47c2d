import { z } from 'zod';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

export const trustedProxiesSchema = z
  .string()
  .transform((list) => list.split(',').map((proxy) => proxy.trim()))
  .pipe(z.array(proxySchema));
