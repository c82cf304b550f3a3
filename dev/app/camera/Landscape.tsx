import { useScheme } from '@train-times/app/src/ui/theme';
import { svgPathOf } from '@train-times/core/ar/outline';
import { offsetOf, type Eye } from '@train-times/core/ar/projection';
import type { Place } from '@train-times/core/geometry/place';
import { useMemo } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { hazed, LIGHTINGS } from './lighting';
import { metresApart, ORIGIN, type Prop } from './props';
import { sceneryAt, type Surround } from './scenery';

const PROP_RADIUS_METRES = 30;

function isInSight(eye: Eye, { spot }: Prop): boolean {
  const { right, depth } = offsetOf(eye, { ...spot, up: 0 });
  return Math.abs(right) - PROP_RADIUS_METRES < (depth * eye.width) / 2 / eye.focalPoints;
}

function Painted({ eye, coats, hazeMetres }: Surround & { eye: Eye }) {
  const lighting = LIGHTINGS[useScheme()];
  return coats.map(([material, shapes]) => (
    <Path key={material} d={svgPathOf(eye, shapes)} fill={hazed(lighting, material, hazeMetres)} />
  ));
}

/** What a level camera at a place might see: by day in the light theme, and at dusk in the dark one. */
export function Landscape({ place, eye }: { place: Place; eye: Eye }) {
  const { zenith, sky, horizon, haze, grass, verge } = LIGHTINGS[useScheme()];
  const { surrounds, props } = useMemo(() => sceneryAt(place), [place]);
  const { width, height, focalPoints } = eye;
  const horizonY = height / 2 + (focalPoints * eye.forward.up) / eye.top.up;
  const stops = [
    [0, zenith],
    [0.28, sky],
    [0.5, horizon],
    [0.5, haze],
    [0.52, grass],
    [1, verge],
  ] as const;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient
          id="air"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={horizonY - focalPoints * 0.7}
          y2={horizonY + focalPoints * 0.7}
        >
          {stops.map(([offset, colour]) => (
            <Stop key={colour} offset={offset} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#air)" />
      {surrounds.map((surround, i) => (
        <Painted key={i} eye={eye} {...surround} />
      ))}
      {props.map(
        (prop, i) =>
          isInSight(eye, prop) && (
            <Painted key={i} eye={eye} coats={prop.coats} hazeMetres={metresApart(prop.spot, ORIGIN)} />
          ),
      )}
    </Svg>
  );
}
