const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const GOLDEN_RATIO_PRIME = 0x9e3779b1;

function formatHash(hash: number): string {
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns the id that every device derives from `keyParts`: two 32-bit FNV-1a hashes with different
 * multipliers. Hashing keeps titles out of ids, which outlive a deleted record's content.
 * Changing the result would make the next import duplicate every task.
 */
export function deriveRecordId(...keyParts: (string | number)[]): string {
  const key = keyParts.join('\n');
  let firstHash = FNV_OFFSET_BASIS;
  let secondHash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    const codeUnit = key.charCodeAt(index);
    firstHash = Math.imul(firstHash ^ codeUnit, FNV_PRIME);
    secondHash = Math.imul(secondHash ^ codeUnit, GOLDEN_RATIO_PRIME);
  }
  return `import-${formatHash(firstHash)}${formatHash(secondHash)}`;
}
