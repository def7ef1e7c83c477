const PALETTES = [
  { skyTop: '#F7A56C', skyBottom: '#FFE3A6', far: '#6E8FA8', near: '#24485C' },
  { skyTop: '#27407A', skyBottom: '#8FD0D6', far: '#3F6C8F', near: '#14293F' },
  { skyTop: '#8CC8EE', skyBottom: '#EAF6E4', far: '#79AE86', near: '#2F6748' },
  { skyTop: '#8C6BC4', skyBottom: '#FFC1A8', far: '#C4705F', near: '#66323F' },
];

/** Returns a drawing of mountains, 600 × 450 pixels, as a data URI. */
export function createLandscapeUri(imageIndex: number): string {
  const { skyTop, skyBottom, far, near } = PALETTES[imageIndex % PALETTES.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="450" viewBox="0 0 600 450">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect width="600" height="450" fill="url(#sky)"/>
    <circle cx="${390 - imageIndex * 45}" cy="165" r="42" fill="#FFF6DC"/>
    <path d="M0 300L190 140L300 255L375 200L600 320V450H0Z" fill="${far}"/>
    <path d="M0 340L150 255L275 320L400 262L600 360V450H0Z" fill="${near}"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
