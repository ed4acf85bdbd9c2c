import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './drawing';

export function FeedDrawing({ line, tint, accent }: DrawingProps) {
  return (
    <>
      <Rect x={34} y={30} width={56} height={68} rx={8} fill={tint} transform="rotate(-10 62 64)" />
      <G transform="rotate(5 90 64)">
        <Rect x={58} y={22} width={66} height={84} rx={9} />
        <Circle cx={70} cy={34} r={4} fill={line} stroke="none" />
        <Path d="M80 34h20M67 91h42M67 98h24" />
        <Rect x={66} y={44} width={50} height={39} rx={4} fill={tint} stroke="none" />
        <Circle cx={103} cy={56} r={6} fill={accent} stroke="none" />
        <Path d="M66 78l16-18 13 14 7-6 14 11a4 4 0 0 1-4 4H70a4 4 0 0 1-4-4z" fill={line} stroke="none" />
      </G>
    </>
  );
}

export function SearchDrawing({ tint, accent, line }: DrawingProps) {
  return (
    <>
      <Rect x={28} y={36} width={92} height={52} rx={6} />
      <Path d="M36 43h78M36 81h78" strokeDasharray="3 7" strokeWidth={3} />
      <Rect x={35} y={50} width={26} height={24} rx={3} fill={tint} stroke="none" />
      <Rect x={112} y={80} width={11} height={30} rx={5.5} fill={accent} transform="rotate(-45 112 88)" />
      <Circle cx={94} cy={62} r={28} />
      <Circle cx={94} cy={62} r={21} fill={tint} stroke="none" />
      <Path
        d="M94 49l4 8.4 9 1.2-6.6 6.3 1.7 9.1-8.1-4.4-8.1 4.4 1.7-9.1-6.6-6.3 9-1.2z"
        fill={accent}
        stroke={line}
      />
    </>
  );
}

export function MessagesDrawing({ line, accent }: DrawingProps) {
  return (
    <>
      <Path d="M42 28h52a12 12 0 0 1 12 12v22a12 12 0 0 1-12 12H54L40 86V74a12 12 0 0 1-10-12V40a12 12 0 0 1 12-12z" />
      <Path d="M44 44h46M44 54h26" />
      <Path
        d="M86 62h36a11 11 0 0 1 11 11v12a11 11 0 0 1-9 11v11l-13-11H86a11 11 0 0 1-11-11V73a11 11 0 0 1 11-11z"
        fill={accent}
      />
      <Path d="M92 79h.1M104 79h.1M116 79h.1" stroke={line} strokeWidth={6} />
    </>
  );
}

export function NotificationsDrawing({ tint, accent }: DrawingProps) {
  return (
    <G transform="rotate(8 80 64)">
      <Circle cx={80} cy={95} r={10} fill={accent} />
      <Circle cx={80} cy={27} r={5} fill={accent} />
      <Path d="M80 30c16 0 26 12 26 28 0 16 3 21 8 27H46c5-6 8-11 8-27 0-16 10-28 26-28z" />
      <Rect x={43} y={84} width={74} height={10} rx={5} fill={tint} />
      <Path d="M64 58c0-8 3-14 10-17M42 52c0-8 3-15 8-20M118 52c0-8-3-15-8-20" fill="none" />
    </G>
  );
}

export function PeopleDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M28 94c0-15 8-24 21-24s21 9 21 24zM90 94c0-15 8-24 21-24s21 9 21 24z" fill={tint} />
      <Circle cx={49} cy={54} r={11} />
      <Circle cx={111} cy={54} r={11} />
      <Path d="M52 102c0-21 11-33 28-33s28 12 28 33z" fill={accent} />
      <Circle cx={80} cy={47} r={15} />
    </>
  );
}

export function OfflineDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M44 64H34c-14 0-14 26 0 26s16 12 6 16M118 64h8c14 0 14-24 0-24s-12-12-6-16" fill="none" />
      <Path d="M68 56h11M68 72h11" strokeWidth={4} />
      <Path d="M68 46v36h-8a18 18 0 0 1 0-36z" fill={accent} />
      <Path d="M94 46v36h8a18 18 0 0 0 0-36z" />
      <Rect x={90} y={43} width={7} height={42} rx={3} fill={tint} />
      <Path d="M80 36v-9M70 36l-4-6M90 35l4-6M80 92v9M70 92l-4 6M90 93l4 6" />
    </>
  );
}

export function ErrorDrawing({ tint, accent }: DrawingProps) {
  return (
    <>
      <Path d="M70 94c14 0 16 10 32 10h30" fill="none" />
      <Circle cx={70} cy={60} r={34} />
      <Circle cx={70} cy={41} r={8} fill={tint} />
      <Circle cx={51} cy={60} r={8} fill={tint} />
      <Circle cx={89} cy={60} r={8} fill={tint} />
      <Circle cx={70} cy={79} r={8} fill={tint} />
      <Path d="M70 60h.1" strokeWidth={6} />
      <Path d="M109 62a5 5 0 0 1 8 0l15 26a5 5 0 0 1-4 7H98a5 5 0 0 1-4-7z" fill={accent} />
      <Path d="M113 72v9M113 88h.1" strokeWidth={3.5} />
    </>
  );
}
