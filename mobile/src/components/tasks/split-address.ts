/** The minimum length keeps a leading house number, as in "12, rue de Rivoli", with its street. */
const ADDRESS_PATTERN = /^(.{8,}?),\s*(.*)$/;

/** Splits a free-text address for display, at its first comma after the street. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [, street = address, locality = ''] = ADDRESS_PATTERN.exec(address) ?? [];
  return { street, locality };
}
