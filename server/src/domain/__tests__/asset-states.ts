export const NOW = "2027-05-04T12:00:00.000Z";
export const EARLIER = "2027-05-03T12:00:00.000Z";
export const LATER = "2027-05-05T12:00:00.000Z";

export const availableAsset = {
  status: "available",
  statusChangedAt: EARLIER,
  holderId: null,
  jobNumber: null,
  dueAt: null,
  custodyId: null,
  custodyAt: null,
  lastLat: null,
  lastLng: null,
  lastLocAt: null,
};

export const checkedOutAsset = {
  ...availableAsset,
  status: "checked_out",
  holderId: "holder",
  jobNumber: "J-118",
  dueAt: LATER,
  custodyId: "custody-1",
  custodyAt: NOW,
};
