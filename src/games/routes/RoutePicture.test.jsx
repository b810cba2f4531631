import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Path, RadialGradient } from 'react-native-svg';
import { RoutePicture } from './RoutePicture';
import { GAME_ROUTES } from '.';

const PICTURES = GAME_ROUTES.flatMap((route) => route.pictures);

test.each(PICTURES)('renders "$caption" with valid path data', (picture) => {
  render(<RoutePicture picture={picture} />);

  const paths = screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
  expect(paths.filter((path) => !/^M[-\d. MLHVCSQTAZ]+$/i.test(path))).toEqual([]);
});

test('labels the image with the description', () => {
  render(<RoutePicture picture={PICTURES[0]} />);

  expect(screen.getByRole('img', { name: PICTURES[0].description })).toBeTruthy();
});

test('gives two copies of a picture distinct gradient ids', () => {
  render(
    <>
      <RoutePicture picture={PICTURES[0]} />
      <RoutePicture picture={PICTURES[0]} />
    </>,
  );

  const ids = [LinearGradient, RadialGradient]
    .flatMap((type) => screen.UNSAFE_getAllByType(type))
    .map((gradient) => gradient.props.id);
  expect(new Set(ids).size).toBe(ids.length);
});
