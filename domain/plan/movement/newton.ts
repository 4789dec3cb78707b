import { solveLinearSystem } from '../../geometry/linearSystem';

/** A displacement in metres that the solver can assign. */
export type Variable = { value: number };

export type Equation = { getResidual: () => number };

const RESIDUAL_TOLERANCE = 1e-11;
const DIFFERENCE_STEP = 1e-5;
const MAX_ITERATION_COUNT = 30;
const MAX_HALVING_COUNT = 8;
/** Rejects a variable that would have to move 20 times as far as the length that it corrects. */
const MIN_INITIAL_PIVOT = 0.05;
const MIN_PIVOT = 1e-4;

/**
 * Assigns `variables` so that every residual is zero, by Newton's method. Moving walls parallel to
 * themselves is linear and needs one step. On failure the variables keep their values.
 */
export function solveEquations(equations: Equation[], variables: Variable[]): boolean {
  const initialValues = variables.map(({ value }) => value);
  let residuals: number[] | null = getResiduals(equations);
  for (let iteration = 0; residuals && iteration < MAX_ITERATION_COUNT; iteration++) {
    if (getNorm(residuals) < RESIDUAL_TOLERANCE) return true;
    const jacobian = getJacobian(equations, variables, residuals);
    const step = solveLinearSystem(jacobian, residuals, iteration === 0 ? MIN_INITIAL_PIVOT : MIN_PIVOT);
    residuals = step && takeStep(equations, variables, step, getNorm(residuals));
  }
  variables.forEach((variable, index) => (variable.value = initialValues[index]));
  return false;
}

function getResiduals(equations: Equation[]): number[] {
  return equations.map((equation) => equation.getResidual());
}

function getNorm(values: number[]): number {
  return Math.hypot(...values);
}

function getJacobian(equations: Equation[], variables: Variable[], residuals: number[]): number[][] {
  const columns = variables.map((variable) => {
    const { value } = variable;
    variable.value = value + DIFFERENCE_STEP;
    const column = getResiduals(equations).map(
      (residual, index) => (residual - residuals[index]) / DIFFERENCE_STEP,
    );
    variable.value = value;
    return column;
  });
  return equations.map((_, rowIndex) => columns.map((column) => column[rowIndex]));
}

/** Halves `step` until it reduces the residuals. Returns them, or null when no fraction of it does. */
function takeStep(
  equations: Equation[],
  variables: Variable[],
  step: number[],
  norm: number,
): number[] | null {
  const values = variables.map(({ value }) => value);
  for (let halvingCount = 0; halvingCount <= MAX_HALVING_COUNT; halvingCount++) {
    variables.forEach(
      (variable, index) => (variable.value = values[index] - step[index] / 2 ** halvingCount),
    );
    const residuals = getResiduals(equations);
    if (getNorm(residuals) < norm) return residuals;
  }
  return null;
}
