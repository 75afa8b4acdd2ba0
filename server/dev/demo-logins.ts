export const DEMO_PASSWORD = "pegboard-demo";

export const DEMO_ADMIN = {
  displayName: "Sam Kowalski",
  email: "sam@northside.example",
  pin: "4821",
};
export const DEMO_MEMBER = {
  displayName: "Priya Nair",
  email: "priya@northside.example",
  pin: "7305",
};
