export const LAB_SCREENS = <></>;
