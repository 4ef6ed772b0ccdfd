// Metro turns each of these files into an asset id.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
