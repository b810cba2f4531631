/** The road that every trainer protocol simulates in gradient mode. */
export const SIMULATED_ROAD = { windMps: 0, rollingResistance: 0.004, windResistanceKgPerM: 0.51 };
