/** The road that every trainer protocol simulates in gradient mode. */
export const SIMULATED_ROAD = { windMps: 0, rollingResistance: 0.004, windResistanceKgPerM: 0.51 };

/** Added to the rider wherever a mass is simulated. */
export const BIKE_MASS_KG = 9;
