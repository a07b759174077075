/** The first number in `phone`, which is free text such as `(19) 5555-0101 / 5555-0102`. */
export function getPhoneUrl(phone: string): string | null {
  const number = /\+?\(?\d[\d\s().-]{6,}\d/.exec(phone)?.[0];
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}
