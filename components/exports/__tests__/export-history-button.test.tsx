import { screen } from "@testing-library/react-native";
import { buildSession } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { pressButton, renderApp } from "@/test/render-app";

async function renderHistory() {
  const getIdentity = jest.fn(() => buildSession());
  const shareCsvDownload = jest.fn();
  await renderApp({
    url: "/history",
    services: { files: { shareCsvDownload } },
    handlers: {
      "GET /me": getIdentity,
      "POST /auth/refresh": () => ({ ...buildSession(), accessToken: "refreshed" }),
    },
  });
  return { getIdentity, shareCsvDownload };
}

it("refreshes an expired access token before the download", async () => {
  const { getIdentity, shareCsvDownload } = await renderHistory();
  getIdentity.mockReturnValueOnce(buildErrorResponse(401, "unauthorized"));

  await pressButton("Export CSV");

  expect(shareCsvDownload).toHaveBeenCalledWith(
    expect.stringMatching(/^history-.*\.csv$/),
    expect.stringContaining("/history/export"),
    { Authorization: "Bearer refreshed" },
  );
});

it("says that an export needs a connection", async () => {
  const { getIdentity } = await renderHistory();
  getIdentity.mockRejectedValue(new Error("network unreachable"));

  await pressButton("Export CSV");

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
