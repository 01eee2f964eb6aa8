import { domainToASCII, domainToUnicode } from 'node:url';
import { emailSchema } from '@rowlark/core';

function withDomain(address: string, convert: (domain: string) => string): string {
  return address.replace(/[^@]+$/, convert);
}

/** The form that is stored and mailed to, so that `müller.de` and `xn--mller-kva.de` lead to one account. */
export function storedAddress(address: string): string {
  return withDomain(address, (domain) => domainToASCII(domain));
}

export function readableAddress(stored: string): string {
  return withDomain(stored, (domain) => domainToUnicode(domain) || domain);
}

/** A domain that has no ASCII form comes out empty, and is refused. */
export const addressSchema = emailSchema.transform(storedAddress).pipe(emailSchema);
