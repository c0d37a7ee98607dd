/**
 * One key for every form that a phone number takes. WhatsApp may drop a Brazilian mobile's ninth
 * digit, and adds a 1 to Mexican and a 9 to Argentine mobiles.
 */
export function phoneKey(e164: string): string {
  return (
    e164
      // Eight-digit Brazilian numbers that start with 2 to 5 are landlines and have no other form.
      .replace(/^\+55(\d{2})([6-9]\d{7})$/, (_, area, line) => `+55${area}9${line}`)
      .replace(/^\+521(\d{10})$/, '+52$1')
      .replace(/^\+549(\d{10})$/, '+54$1')
  );
}
