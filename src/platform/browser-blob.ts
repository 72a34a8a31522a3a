export async function fetchBlob(blobUri: string): Promise<Blob> {
  // eslint-disable-next-line no-restricted-globals -- a blob address never leaves the browser
  return (await fetch(blobUri)).blob();
}
