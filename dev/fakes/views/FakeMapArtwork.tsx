import type { ReactElement } from 'react';
import styled from 'styled-components/native';

const PALETTES = {
  dark: {
    land: '#1B2226',
    street: '#303A40',
    highway: '#59574A',
    park: '#1D3828',
    water: '#15384F',
  },
  light: {
    land: '#ECE9E1',
    street: '#FFFFFF',
    highway: '#F3D27F',
    park: '#C4E0B4',
    water: '#A5CDE8',
  },
};

/** A rectangle whose position and size are percentages of the map's. */
interface Shape {
  kind: keyof typeof PALETTES.dark;
  left: number;
  top: number;
  width: number;
  height: number;
  angle: number;
}

const STREET_OFFSETS = [3, 11, 17, 26, 33, 39, 45, 52, 58, 66, 73, 82, 89, 97];

const SHAPES: Shape[] = [
  ...STREET_OFFSETS.flatMap((offset): Shape[] => [
    {
      kind: 'street',
      left: offset,
      top: -20,
      width: 0.5,
      height: 140,
      angle: -14,
    },
    {
      kind: 'street',
      left: -20,
      top: offset,
      width: 140,
      height: 0.5,
      angle: -14,
    },
  ]),
  { kind: 'park', left: 33, top: 43.2, width: 5.3, height: 5.3, angle: -14 },
  { kind: 'park', left: 43.7, top: 59, width: 12, height: 14, angle: -14 },
  { kind: 'park', left: 38, top: 18.5, width: 12, height: 8, angle: -14 },
  { kind: 'water', left: 62, top: -5, width: 4, height: 56, angle: 12 },
  { kind: 'water', left: 71, top: 43, width: 4, height: 64, angle: -29 },
  { kind: 'highway', left: -20, top: 56, width: 140, height: 1, angle: 9 },
  { kind: 'highway', left: 41, top: -20, width: 1, height: 140, angle: 24 },
];

// A fixed square keeps the shapes' proportions in a frame of any size.
const Land = styled.View`
  position: absolute;
  left: 50%;
  top: 50%;
  width: 720px;
  height: 720px;
  margin: -360px;
  pointer-events: none;
  background-color: ${({ theme }) => PALETTES[theme.colorScheme].land};
`;

const Rectangle = styled.View<{ $shape: Shape }>`
  position: absolute;
  left: ${({ $shape }) => $shape.left}%;
  top: ${({ $shape }) => $shape.top}%;
  width: ${({ $shape }) => $shape.width}%;
  height: ${({ $shape }) => $shape.height}%;
  border-radius: ${({ $shape }) => ($shape.kind === 'water' ? 16 : 2)}px;
  transform: rotate(${({ $shape }) => $shape.angle}deg);
  background-color: ${({ theme, $shape }) => PALETTES[theme.colorScheme][$shape.kind]};
`;

/** A fictional town: streets, parks, a river and two highways. */
export function FakeMapArtwork(): ReactElement {
  return (
    <Land>
      {SHAPES.map((shape, index) => (
        <Rectangle key={index} $shape={shape} />
      ))}
    </Land>
  );
}
