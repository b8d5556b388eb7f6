/** Returns a `tel:` URL. An extension such as "x12" is dialled after a pause. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/x/i, ',').replace(/[^\d+,]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
