// Tradition gives no distance or angle for any form rule. Every value here is Roomrose's own.

/** A corner points along its bisector, within this angle to either side. */
export const CORNER_HALF_ANGLE_DEG = 15;
export const WALL_CORNER_RANGE_M = 3;
/** At 3 m, a desk anywhere in an ordinary bedroom would point at the bed. */
export const TABLE_CORNER_RANGE_M = 1.5;
/** A blunter corner, such as a chamfer or one step of a curved wall, is not sharp. */
export const MAX_SHARP_ANGLE_DEG = 120;
/** A corner with a shorter wall is a step in the plaster or noise in a scan. */
export const MIN_CORNER_WALL_M = 0.08;

/** A door's line is the middle of its opening, so a piece that only grazes the line is clear. */
export const DOOR_LINE_WIDTH_RATIO = 0.8;
export const MAX_DOOR_LINE_WIDTH_M = 1;
export const DOOR_LINE_RANGE_M = 4.5;
export const ALIGNED_RANGE_M = 12;
/** The share of a door's line that must end on another opening for the two to be in line. */
export const MIN_ALIGNED_RATIO = 0.4;
export const MAX_ALIGNED_SKEW_DEG = 30;

/** Measured from straight ahead. A door between these two angles is merely out of view. */
export const MAX_VIEW_ANGLE_DEG = 90;
export const MIN_BEHIND_ANGLE_DEG = 120;

/** The widest gap at which a wall still backs a piece. A desk chair needs room to roll back. */
export const BACKING_RANGE_M = 0.45;
export const DESK_BACKING_RANGE_M = 1;
export const WINDOW_RANGE_M = 1;
/** Shares of the width of a piece's back. */
export const MIN_SOLID_RATIO = 0.75;
export const MIN_WINDOW_RATIO = 0.2;

/** The floor that a suggestion leaves free inside each door. */
export const DOOR_CLEARANCE_M = 0.9;
export const CUPBOARD_CLEARANCE_M = 0.6;
export const WALKWAY_WIDTH_M = 0.5;
/** A bed this wide sleeps two, who each need a side to get in from. */
export const MIN_DOUBLE_BED_WIDTH_M = 1.2;
