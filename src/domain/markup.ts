export type MarkupColor = 'red' | 'yellow' | 'green' | 'blue' | 'white';

export interface MarkupShape {
  color: MarkupColor;
  /** SVG path data, in units where the photo's long edge is 1000. */
  path: string;
}
