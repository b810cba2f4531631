import { geoGraticule, geoMercator, geoPath } from 'd3-geo';
import { useMemo, useState } from 'react';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import { useTheme } from '../../src/theme';

const VIEW = { width: 360, height: 220 };
const MARGIN = 24;
const GRID_STEP_DEGREES = 0.05;
const ZOOM_PER_WHEEL_PIXEL = 0.003;
const COUNTRIES = feature(world, world.objects.countries);

function drawLayers(coordinates) {
  const route = {
    type: 'LineString',
    coordinates: coordinates.map((point) => [point.longitude, point.latitude]),
  };
  const projection = geoMercator().fitExtent(
    [
      [MARGIN, MARGIN],
      [VIEW.width - MARGIN, VIEW.height - MARGIN],
    ],
    route,
  );
  const toPath = geoPath(projection);
  const [longitude, latitude] = route.coordinates[0];
  const grid = geoGraticule()
    .step([GRID_STEP_DEGREES, GRID_STEP_DEGREES])
    .extent([
      [longitude - 2, latitude - 2],
      [longitude + 2, latitude + 2],
    ]);
  return {
    land: toPath(COUNTRIES),
    grid: toPath(grid()),
    route: toPath(route),
    start: projection(route.coordinates[0]),
  };
}

/**
 * Stands in for the system's map: the route over Natural Earth outlines. Drag to pan, and hold
 * Ctrl (or pinch) to zoom.
 *
 * @param {import('../../src/platform/services').RouteMapProps} props
 */
export function RouteMap({ coordinates, color }) {
  const { colors } = useTheme();
  const layers = useMemo(() => drawLayers(coordinates), [coordinates]);
  const [camera, setCamera] = useState({ x: 0, y: 0, zoom: 1 });

  function pan({ buttons, movementX, movementY }) {
    if (buttons) {
      setCamera(({ x, y, zoom }) => ({ x: x - movementX / zoom, y: y - movementY / zoom, zoom }));
    }
  }

  function listenForZoom(element) {
    function zoom(event) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      setCamera((current) => ({
        ...current,
        zoom: current.zoom * Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL),
      }));
    }
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }

  const [width, height] = [VIEW.width / camera.zoom, VIEW.height / camera.zoom];
  const viewBox = [
    camera.x + (VIEW.width - width) / 2,
    camera.y + (VIEW.height - height) / 2,
    width,
    height,
  ].join(' ');
  const line = { vectorEffect: 'non-scaling-stroke', strokeLinejoin: 'round' };
  return (
    <svg
      ref={listenForZoom}
      viewBox={viewBox}
      onPointerMove={pan}
      style={{ width: '100%', height: '100%', background: colors.accentTint }}
    >
      <path d={layers.land} fill={colors.goodTint} stroke={colors.muted} {...line} />
      <path d={layers.grid} fill="none" stroke={colors.card} opacity={0.7} {...line} />
      <path d={layers.route} fill="none" stroke={color} strokeWidth={4} {...line} />
      <circle
        cx={layers.start[0]}
        cy={layers.start[1]}
        r={6 / camera.zoom}
        fill={colors.good}
        stroke={colors.card}
        strokeWidth={2}
        {...line}
      />
    </svg>
  );
}
