export const DARK_COLORS = {
  background: '#14120F',
  surface: '#201D18',
  raised: '#2C2821',
  line: '#3A352C',
  text: '#F5EFE3',
  muted: '#ABA291',
  /** Unlit beats. Too faint for text. */
  idle: '#7A7160',
  /** Fills only. Text, icons and strokes use `brassText`. */
  brass: '#F0B44C',
  onBrass: '#1E1504',
  brassText: '#F0B44C',
  danger: '#FF8A78',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#F7F2E8',
  surface: '#FFFDF8',
  raised: '#EDE5D5',
  line: '#DDD3BF',
  text: '#211C14',
  muted: '#665D4D',
  idle: '#8F846D',
  brass: '#E9A62F',
  onBrass: '#1E1504',
  brassText: '#875300',
  danger: '#B22F1B',
  backdrop: 'rgba(33, 28, 20, 0.5)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 14, md: 18, lg: 22, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** The widest that a list or form grows on a large screen. */
export const MAX_CONTENT_WIDTH = 640;
