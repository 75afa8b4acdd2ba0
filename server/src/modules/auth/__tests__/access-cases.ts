export const accessCases = {
  "POST /auth/signup": { roles: "public" },
  "POST /auth/login": { roles: "public" },
};
