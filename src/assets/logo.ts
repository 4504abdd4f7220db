/** The app's mark. The native icons and launch screens use the same geometry. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <defs>
    <linearGradient id="logo" x2="1" y2="1">
      <stop offset="0" stop-color="#133E87"/>
      <stop offset="1" stop-color="#0095B7"/>
    </linearGradient>
  </defs>
  <rect width="96" height="96" rx="24" fill="url(#logo)"/>
  <g fill="#B1F0F7">
    <rect x="11" y="39" width="6" height="18" rx="3"/>
    <rect x="19" y="30" width="8" height="36" rx="4"/>
    <rect x="69" y="30" width="8" height="36" rx="4"/>
    <rect x="79" y="39" width="6" height="18" rx="3"/>
  </g>
  <path d="M35 49l9 9 17-20" fill="none" stroke="#FFFFFF" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
