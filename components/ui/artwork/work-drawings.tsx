import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './drawing';

export function MarketDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M72 88l-16 22M72 88l16 22M72 88v22" />
      <Circle cx={55} cy={38} r={14} fill={tint} />
      <Circle cx={86} cy={35} r={17} fill={tint} />
      <Circle cx={55} cy={38} r={4} />
      <Circle cx={86} cy={35} r={5} />
      <Path d="M104 64l20-10a2 2 0 0 1 3 2v28a2 2 0 0 1-3 2l-20-10z" fill={accent} />
      <Rect x={40} y={52} width={64} height={36} rx={7} />
      <Path d="M50 65h20M50 74h12" />
      <Circle cx={88} cy={70} r={6} fill={accent} />
    </>
  );
}

export function LocationDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M36 58l28-8 32 8 28-8 6 48-33 9-34-9-33 9z" />
      <Path d="M64 50l32 8 1 49-34-9z" fill={tint} />
      <Path d="M42 92c10-14 22-2 38-8s22 6 38-10" fill="none" strokeDasharray="1 6" />
      <Path d="M80 80C68 66 60 55 60 42a20 20 0 0 1 40 0c0 13-8 24-20 38z" fill={accent} />
      <Circle cx={80} cy={42} r={7} />
    </>
  );
}

export function CastingDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M55 76l50 32M105 76l-50 32M48 108h14M98 108h14M55 22v52M105 22v52M45 60h10M105 60h10M49 60v14M111 60v14" />
      <Rect x={55} y={26} width={50} height={26} rx={2} fill={accent} />
      <Path d="M80 31l2.5 5.2 5.7.8-4.1 4 1 5.6-5.1-2.7-5.1 2.7 1-5.6-4.1-4 5.7-.8z" strokeWidth={1.8} />
      <Rect x={46} y={70} width={68} height={9} rx={4} fill={tint} />
      <Circle cx={80} cy={92} r={2.5} />
    </>
  );
}

export function WalletDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Rect x={46} y={32} width={52} height={34} rx={4} fill={tint} transform="rotate(-14 72 49)" />
      <Circle cx={100} cy={42} r={14} fill={accent} />
      <Circle cx={100} cy={42} r={7} fill="none" />
      <Rect x={36} y={48} width={86} height={56} rx={10} />
      <Path d="M46 94h28" strokeDasharray="3 6" />
      <Path d="M104 65h19a4 4 0 0 1 4 4v14a4 4 0 0 1-4 4h-19a11 11 0 0 1 0-22z" fill={tint} />
      <Circle cx={105} cy={76} r={3.5} fill={accent} />
    </>
  );
}

export function ProjectDrawing({ line, tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M42 56h78v42a8 8 0 0 1-8 8H50a8 8 0 0 1-8-8z" />
      <Rect x={42} y={54} width={78} height={14} rx={2} fill={tint} />
      <Path d="M62 54h10l-7 14H55zM83 54h10l-7 14H76zM104 54h10l-7 14H97z" fill={line} stroke="none" />
      <G transform="rotate(-16 44 54)">
        <Rect x={42} y={40} width={78} height={14} rx={2} fill={accent} />
        <Path d="M55 40h10l7 14H62zM76 40h10l7 14H83zM97 40h10l7 14h-10z" fill={line} stroke="none" />
      </G>
      <Circle cx={45} cy={55} r={4} />
      <Path d="M53 81h56M53 94h20M85 94h24" />
    </>
  );
}
