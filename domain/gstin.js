const BASE = 36;

/** Whether the 15th character is the Luhn mod 36 check of the first 14. */
export function hasGstinCheckCharacter(taxId) {
  const values = [...taxId].map(character => parseInt(character, BASE));
  const sum = values.slice(0, 14).reduce((total, value, position) => {
    const weighted = value * (position % 2 === 0 ? 1 : 2);
    return total + Math.floor(weighted / BASE) + (weighted % BASE);
  }, 0);
  return (sum + values[14]) % BASE === 0;
}
