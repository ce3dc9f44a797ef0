/** A run of text on an upright page. `x` and `y` are its center, in any unit; `y` grows downward. */
export interface TextBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** Recognition confidence, from 0 to 1. */
  confidence: number;
}
