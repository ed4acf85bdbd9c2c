/** Drawings use a 160 by 128 view box and inherit `line` as their stroke and `paper` as their fill. */
export type DrawingProps = { line: string; paper: string; tint: string; accent: string };
