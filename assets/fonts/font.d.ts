/** Metro resolves a font file to an asset id. */
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
