import { prunePastReservations } from "../pruning";

it("drops the oldest past reservation beyond 1,000, and no active one", () => {
  const [active, oldest, ...others] = Array.from({ length: 1002 }, (_, index) => ({
    status: index === 0 ? "active" : "expired",
    endAt: new Date(index * 1000).toISOString(),
  }));

  expect(prunePastReservations([active, oldest, ...others])).toEqual([active, ...others]);
});
