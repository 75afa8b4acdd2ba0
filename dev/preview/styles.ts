/** Corrects where react-native-web differs from a phone. */
export const PREVIEW_STYLES = `
  /* A switch ignores thumbColor while it is on. */
  div:has(+ input[role="switch"]) { background-color: white !important }

  /* A covered screen keeps its layout. Otherwise its list measures every row as 0 high, and renders them all. */
  div[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
`;
