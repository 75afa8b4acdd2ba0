export const accessCases = {
  "POST /auth/signup": { roles: "public" },
  "POST /auth/login": { roles: "public" },
  "POST /auth/reset-code": { roles: "public" },
  "POST /auth/reset-password": { roles: "public" },
};
