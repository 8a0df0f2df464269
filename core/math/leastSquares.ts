/** Weighted linear least squares, accumulated one equation at a time. */
export class LeastSquares {
  /** The upper triangle of the normal equations. Each row ends with its right-hand side. */
  private readonly rows: number[][];

  /** `ridgeWeights` has one entry per unknown: the weight that pulls it towards zero. */
  constructor(ridgeWeights: readonly number[]) {
    this.rows = ridgeWeights.map((ridgeWeight, index) => {
      const row = new Array<number>(ridgeWeights.length + 1).fill(0);
      row[index] = ridgeWeight;
      return row;
    });
  }

  addEquation(coefficients: readonly number[], value: number, weight: number): void {
    const size = coefficients.length;
    for (let rowIndex = 0; rowIndex < size; rowIndex++) {
      const factor = coefficients[rowIndex] * weight;
      if (factor === 0) continue;
      const row = this.rows[rowIndex];
      for (let column = rowIndex; column < size; column++) {
        row[column] += factor * coefficients[column];
      }
      row[size] += factor * value;
    }
  }

  solve(): number[] {
    return this.solveFor(this.rows.map((row) => row[this.rows.length]));
  }

  /** The variance of `coefficients · solution`, taking each weight as an inverse variance. */
  getVariance(coefficients: readonly number[]): number {
    return sumProducts(coefficients, this.solveFor(coefficients));
  }

  /** Gaussian elimination. The matrix is symmetric positive definite, so it needs no pivoting. */
  private solveFor(rightHandSide: readonly number[]): number[] {
    const rows = this.rows.map((row) => row.slice());
    const solution = rightHandSide.slice();
    const size = rows.length;
    for (let pivot = 0; pivot < size; pivot++) {
      for (let row = pivot + 1; row < size; row++) {
        const factor = rows[pivot][row] / rows[pivot][pivot];
        for (let column = row; column < size; column++) {
          rows[row][column] -= factor * rows[pivot][column];
        }
        solution[row] -= factor * solution[pivot];
      }
    }
    for (let row = size - 1; row >= 0; row--) {
      for (let column = row + 1; column < size; column++) {
        solution[row] -= rows[row][column] * solution[column];
      }
      solution[row] /= rows[row][row];
    }
    return solution;
  }
}

export function sumProducts(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
}
