export const TIME_ZONE = "America/Toronto";
export const SHOP_POSITION = { lat: 43.7001, lng: -79.4521 };

export const JOB_SITES = [
  { jobNumber: "J-097", lat: 43.6426, lng: -79.3871 },
  { jobNumber: "J-104", lat: 43.7735, lng: -79.5019 },
  { jobNumber: "J-112", lat: 43.6677, lng: -79.3948 },
  { jobNumber: "J-118", lat: 43.7166, lng: -79.3407 },
  { jobNumber: "J-121", lat: 43.6465, lng: -79.4637 },
  { jobNumber: "J-126", lat: 43.7615, lng: -79.4111 },
];

/** How many of each item the shop owns, by category. */
export const CATALOGUE: Record<string, Record<string, number>> = {
  "Power tools": {
    "Hammer drill": 5,
    "Impact driver": 8,
    "Circular saw": 3,
    "Reciprocating saw": 6,
    "Angle grinder": 2,
    "Band saw": 1,
    "Core drill": 1,
    "Rotary hammer": 4,
    "Sheet metal shears": 4,
  },
  "Test instruments": {
    "Thermal camera": 1,
    "Manifold gauge set": 6,
    "Leak detector": 4,
    "Combustion analyser": 2,
    "Clamp meter": 3,
    "Micron gauge": 4,
    "Airflow hood": 1,
    Manometer: 5,
    Multimeter: 6,
  },
  Refrigeration: {
    "Recovery machine": 3,
    "Vacuum pump": 5,
    "Refrigerant scale": 4,
    "Nitrogen regulator": 4,
    "Brazing torch kit": 1,
    "Flaring kit": 4,
  },
  Plumbing: {
    "Pipe press kit": 3,
    "Drain camera": 1,
    "Drain auger": 3,
    "Pipe threader": 2,
    "PEX expander": 4,
    "Pipe freeze kit": 1,
    "Transfer pump": 3,
  },
  Ladders: { "Extension ladder, 24 ft": 3, "Step ladder, 6 ft": 7, "Step ladder, 10 ft": 4 },
  Layout: { "Laser measure": 4, "Rotary laser": 2, "Stud scanner": 3 },
  Lifting: { "Duct lift": 2, "Chain hoist": 1, "Appliance dolly": 1 },
  Safety: { "Fall arrest harness": 6, "Gas monitor": 3 },
  "Site equipment": { Generator: 2, "Work light": 5, "Wet/dry vacuum": 3 },
};
