/** Returns the Levenshtein distance between two sequences of characters. */
export function getEditDistance(left: string[], right: string[]): number {
  let previousRow = Array.from({ length: right.length + 1 }, (_, columnIndex) => columnIndex);
  for (const [rowIndex, leftCharacter] of left.entries()) {
    const row = [rowIndex + 1];
    for (const [columnIndex, rightCharacter] of right.entries()) {
      const substitution =
        (previousRow[columnIndex] ?? 0) + Number(leftCharacter !== rightCharacter);
      const deletion = (previousRow[columnIndex + 1] ?? 0) + 1;
      const insertion = (row[columnIndex] ?? 0) + 1;
      row.push(Math.min(substitution, deletion, insertion));
    }
    previousRow = row;
  }
  return previousRow.at(-1) ?? 0;
}
