import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import MapView from 'react-native-maps';
import { RouteMap } from './RouteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(),
  Polyline: () => null,
}));

const CENTER = { latitude: 45, longitude: 6 };

const getMapProps = () => MapView.mock.lastCall[0];

function renderMap(props) {
  const animateCamera = jest.fn();
  MapView.mockImplementation(function MockMapView({ ref }) {
    useImperativeHandle(ref, () => ({ animateCamera }));
    return null;
  });
  render(<RouteMap {...props} />);
  return animateCamera;
}

test('the map opens centred on the route', () => {
  renderMap({ coordinates: [CENTER, { latitude: 46, longitude: 8 }], color: 'blue' });
  expect(getMapProps().initialRegion).toMatchObject({ latitude: 45.5, longitude: 7 });
});

test('the camera stays until the map is ready', () => {
  expect(renderMap({ center: CENTER })).not.toHaveBeenCalled();
});

test('a ready map moves to the centre', () => {
  const animateCamera = renderMap({ center: CENTER });
  act(() => getMapProps().onMapReady());
  expect(animateCamera).toHaveBeenCalledWith({ center: CENTER }, expect.anything());
});
