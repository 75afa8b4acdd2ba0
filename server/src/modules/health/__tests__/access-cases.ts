export const accessCases = { "GET /health": { roles: "public" } };
