/** What the mocked camera and GPS report. A test changes it before `renderApp`. */
export const device = {};

export function resetDevice() {
  device.isCameraAllowed = true;
  device.getPosition = async () => ({ coords: { latitude: 43.65, longitude: -79.38 } });
}
