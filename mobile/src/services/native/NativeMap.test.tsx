import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { GOOGLE_MAP_STYLES } from './google-map-style';
import { getNativeMapComponents } from './NativeMap';

const mockMapHandle = { animateCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMapHandle);
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Marker: (props) => <View testID="marker" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const { MapView, Marker, Circle, Polyline } = getNativeMapComponents({
  hasMapsKey: { android: true, ios: true },
});
const POINT = { lat: 38.9, lng: -77.03 };
const COORDINATE = { latitude: 38.9, longitude: -77.03 };
const MAP_PROPS = {
  label: 'Map',
  camera: { center: POINT, zoom: 14 },
  padding: { top: 0, bottom: 0 },
  scheme: 'dark',
};

function buildMarker(props = {}) {
  return (
    <Marker label="Site" point={POINT} width={44} height={44} anchorY={1} appearanceKey="assigned" {...props}>
      <Text>1</Text>
    </Marker>
  );
}

async function layOutMarker() {
  await fireEvent(screen.getByText('1').parent, 'layout');
  await act(() => jest.advanceTimersByTime(1000));
}

async function simulateMapGesture(zoom) {
  mockMapHandle.getCamera.mockResolvedValue({ center: COORDINATE, zoom });
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('provides no map when only the other platform has a key', () => {
  expect(
    getNativeMapComponents({ hasMapsKey: { android: true, ios: true, [Platform.OS]: false } }),
  ).toBeNull();
});

describe('MapView', () => {
  test.each(['dark', 'light'])('shows a Google map in the %s style', async (scheme) => {
    await render(<MapView {...MAP_PROPS} scheme={scheme} />);
    expect(screen.getByTestId('map').props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: scheme,
      customMapStyle: GOOGLE_MAP_STYLES[scheme],
    });
  });

  test('creates a new map at the same camera when the theme changes', async () => {
    await render(<MapView {...MAP_PROPS} />);
    const darkMap = screen.getByTestId('map');
    await simulateMapGesture(9);
    await screen.rerender(<MapView {...MAP_PROPS} scheme="light" />);
    expect(darkMap).not.toBeOnTheScreen();
    expect(screen.getByTestId('map').props.initialCamera.zoom).toBe(9);
  });

  test('defers a camera change until the map is ready', async () => {
    await render(<MapView {...MAP_PROPS} />);
    await screen.rerender(<MapView {...MAP_PROPS} camera={{ center: POINT, zoom: 17 }} />);
    expect(mockMapHandle.animateCamera).not.toHaveBeenCalled();
    await fireEvent(screen.getByTestId('map'), 'mapReady');
    expect(mockMapHandle.animateCamera.mock.calls).toMatchObject([[{ center: COORDINATE, zoom: 17 }, {}]]);
  });

  test('reports the camera when the map becomes idle', async () => {
    const onCameraChange = jest.fn();
    await render(<MapView {...MAP_PROPS} onCameraChange={onCameraChange} />);
    await simulateMapGesture(9);
    expect(onCameraChange).toHaveBeenCalledWith({ center: POINT, zoom: 9 });
  });

  test('reports a press on the map, but not the one that Android sends for a marker', async () => {
    const onPress = jest.fn();
    await render(<MapView {...MAP_PROPS} onPress={onPress} />);
    for (const action of ['press', 'marker-press']) {
      await fireEvent(screen.getByTestId('map'), 'press', {
        nativeEvent: { action, coordinate: COORDINATE },
      });
    }
    expect(onPress.mock.calls).toEqual([[POINT]]);
  });
});

describe('Marker', () => {
  test('wraps its content in a view of fixed size that is not flattened', async () => {
    await render(buildMarker());
    expect(screen.getByText('1').parent.props).toMatchObject({
      collapsable: false,
      style: { width: 44, height: 44 },
    });
  });

  test('redraws its bitmap for as long as it has no layout', async () => {
    await render(buildMarker());
    await act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  test('stops redrawing its bitmap after layout', async () => {
    await render(buildMarker());
    await layOutMarker();
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  test('draws a new bitmap when appearanceKey changes', async () => {
    await render(buildMarker());
    await layOutMarker();
    await screen.rerender(buildMarker({ appearanceKey: 'accepted' }));
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  test('reports the point where a drag ends', async () => {
    const onDragEnd = jest.fn();
    await render(buildMarker({ onDragEnd }));
    await fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: COORDINATE } });
    expect(onDragEnd).toHaveBeenCalledWith(POINT);
  });
});

test('Circle passes its radius in metres', async () => {
  await render(<Circle center={POINT} radiusM={150} />);
  expect(screen.getByTestId('circle').props).toMatchObject({ center: COORDINATE, radius: 150 });
});

test('Polyline converts its points to coordinates', async () => {
  await render(<Polyline points={[POINT, POINT]} />);
  expect(screen.getByTestId('polyline')).toHaveProp('coordinates', [COORDINATE, COORDINATE]);
});
