import type { Size } from '@/components/useMeasuredSize';

const MAX_DIAMETER = 560;
const MAX_WIDTH_RATIO = 0.94;
const BUTTON_CLEARANCE = 8;
const DIAMETER_STEP = 2;

interface DialLayout {
  diameter: number;
  buttonSize: number;
  /** Holds the dial at its top, and the step buttons in its bottom corners. */
  frame: Size;
}

/** Finds the largest dial that fits `area` without touching the step buttons. */
export function fitDial(area: Size): DialLayout {
  let diameter = Math.min(area.width * MAX_WIDTH_RATIO, area.height, MAX_DIAMETER);
  const buttonSize = diameter < 240 ? 48 : 56;
  const frame = {
    width: Math.min(area.width, diameter + 2 * buttonSize),
    height: Math.min(area.height, diameter + buttonSize / 2),
  };

  function getButtonGap(): number {
    const offsetX = (frame.width - buttonSize) / 2;
    const offsetY = frame.height - (buttonSize + diameter) / 2;
    return Math.hypot(offsetX, offsetY) - (buttonSize + diameter) / 2;
  }
  while (getButtonGap() < BUTTON_CLEARANCE) diameter -= DIAMETER_STEP;

  return { diameter, buttonSize, frame };
}
