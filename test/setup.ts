import "react-native-gesture-handler/jestSetup";

// expo-router's test library installs Reanimated's mock, which lacks what the toasts use.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  class MapView extends Component {
    animateToRegion(region) {
      this.props.onRegionChangeComplete(region);
    }
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Marker: "Marker" };
});

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [
    { granted: jest.requireActual("./device").device.isCameraAllowed },
    jest.fn(),
    jest.fn(),
  ],
}));

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: "granted", granted: true }),
  getCurrentPositionAsync: () => jest.requireActual("./device").device.getPosition(),
}));

beforeEach(() => jest.requireActual("./device").resetDevice());
