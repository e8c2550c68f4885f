declare module '*.webp' {
  const assetNumber: number;
  export default assetNumber;
}
