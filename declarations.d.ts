/// <reference types="expo/types" />

declare module "*.html" {
  const asset: number;
  export default asset;
}
