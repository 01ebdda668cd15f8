/** Metro turns an imported font or picture into an asset reference. */

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}
