// scripts/buildEngine.ts inlines these files with esbuild's binary loader.
declare module '@embedpdf/pdfium/pdfium.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
