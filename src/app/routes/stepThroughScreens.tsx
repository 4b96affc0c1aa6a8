export const STEP_THROUGH_SCREENS = <></>;
