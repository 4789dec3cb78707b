/**
 * Solves `matrix * x = rightSide` by Gaussian elimination with partial pivoting. Returns null when a pivot
 * is below `minPivot`, that is, when the system is singular or too ill-conditioned for the caller.
 */
export function solveLinearSystem(
  matrix: number[][],
  rightSide: number[],
  minPivot: number,
): number[] | null {
  const size = rightSide.length;
  const rows = matrix.map((row, index) => [...row, rightSide[index]]);
  for (let column = 0; column < size; column++) {
    let pivotIndex = column;
    for (let index = column + 1; index < size; index++) {
      if (Math.abs(rows[index][column]) > Math.abs(rows[pivotIndex][column])) pivotIndex = index;
    }
    const pivotRow = rows[pivotIndex];
    if (!(Math.abs(pivotRow[column]) >= minPivot)) return null;
    rows[pivotIndex] = rows[column];
    rows[column] = pivotRow;
    rows.forEach((row) => {
      if (row === pivotRow || row[column] === 0) return;
      const factor = row[column] / pivotRow[column];
      for (let index = column; index <= size; index++) row[index] -= factor * pivotRow[index];
    });
  }
  return rows.map((row, index) => row[size] / row[index]);
}
