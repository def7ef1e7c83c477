/** Text colours of the templates' format rules. */
export const RULE_COLORS = {
  red: '#C2342A',
  redOnDark: '#FF8A7E',
  greenOnDark: '#6FD6A0',
  grayOnDark: '#C3C9CC',
} as const;
