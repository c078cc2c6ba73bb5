// Sizes are in map units, which equal points at a scale of 1.

export const NODE_WIDTH = 152;
export const NODE_HEIGHT = 56;
export const ROW_GAP = 56;

export const COLUMN_PADDING = 12;
export const COLUMN_WIDTH = NODE_WIDTH + 2 * COLUMN_PADDING;
export const COLUMN_HEADER_HEIGHT = 48;

/** A gutter is the space to the right of a column. It holds one or more vertical lanes. */
export const GUTTER_PADDING = 8;
export const MIN_LANE_WIDTH = 14;

/** The distance between parallel horizontal segments. */
export const TRACK_SPACING = 12;
/** The height of the part of a node's side to which arrows attach. */
export const PORT_RANGE = 32;

export const LABEL_HEIGHT = 18;
export const MAX_GUTTER_LABEL_WIDTH = 112;
export const ARROWHEAD_LENGTH = 9;
